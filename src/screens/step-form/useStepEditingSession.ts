import { useEffect, useState } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { findStepEditingSession, type StepEditingSession } from './step-editing';

/** Returns the session of a route, and closes the route when its session no longer exists. */
export function useStepEditingSession(sessionId: number): StepEditingSession | undefined {
  const navigation = useAppNavigation();
  const [session] = useState(() => findStepEditingSession(sessionId));
  useEffect(() => {
    if (!session) {
      navigation.goBack();
    }
  }, [session, navigation]);
  return session;
}
