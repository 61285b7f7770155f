import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { UiProviders } from '../../src/components/UiProviders';

function Providers({ children }: { children: ReactNode }) {
  return (
    <UiProviders preference="dark">
      <NavigationContainer>{children}</NavigationContainer>
    </UiProviders>
  );
}

/** Renders a component that needs no runtime. */
export function renderUi(element: ReactElement) {
  return render(element, { wrapper: Providers });
}
