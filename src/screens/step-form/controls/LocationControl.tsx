import { round } from 'es-toolkit';
import { useEffect, useRef, useState, type JSX } from 'react';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/Field';
import { ItemInputContext, ScalarInput } from '../../../components/values/ScalarInput';
import { locateDevice } from '../../../device/location';
import { useRuntime } from '../../../hooks/useRuntime';
import { useTranslate } from '../../../hooks/useTranslate';
import { getErrorMessage, UserError } from '../../../i18n/user-error';
import { isValueObject } from '../../../macro/values/value';
import { TemplateInput } from '../templates/TemplateInput';
import { FixedOrVariableField } from './ControlField';
import { FieldRow } from './FieldRow';
import type { ParamControlProps } from './param-control';

const LOCATION_REQUEST = { maxAccuracyMeters: 100, maxAgeMs: 30_000, timeoutMs: 30_000 };

/** A latitude and a longitude, typed in or taken from the phone's position. */
export function LocationControl(control: ParamControlProps): JSX.Element {
  const translate = useTranslate();
  const { platform } = useRuntime();
  const [isLocating, setIsLocating] = useState(false);
  const [locationError, setLocationError] = useState<string>();
  const requestRef = useRef<AbortController>(null);
  // The fix arrives seconds later, and an outdated onChange could undo edits made meanwhile.
  const onChangeRef = useRef(control.onChange);
  const coordinates = isValueObject(control.value) ? control.value : {};

  useEffect(() => {
    onChangeRef.current = control.onChange;
  });
  useEffect(() => () => requestRef.current?.abort(), []);

  async function fillCurrentPosition(): Promise<void> {
    const request = new AbortController();
    requestRef.current = request;
    setLocationError(undefined);
    setIsLocating(true);
    try {
      if ((await platform.permissions.requestPermission('location')) !== 'granted') {
        throw new UserError('device.place.permissionDenied');
      }
      const fix = await locateDevice(platform, LOCATION_REQUEST, request.signal);
      onChangeRef.current({ latitude: round(fix.latitude, 6), longitude: round(fix.longitude, 6) });
    } catch (error) {
      const hasTimedOut = error instanceof UserError && error.key === 'device.error.noLocationFix';
      setLocationError(hasTimedOut ? translate('device.place.notFound') : getErrorMessage(error));
    } finally {
      setIsLocating(false);
    }
  }

  return (
    <FixedOrVariableField control={{ ...control, error: locationError ?? control.error }}>
      <ItemInputContext value={TemplateInput}>
        <FieldRow>
          {(['latitude', 'longitude'] as const).map((name) => (
            <Field key={name} label={translate(`device.param.${name}`)}>
              <ScalarInput
                label={translate(`device.param.${name}`)}
                value={coordinates[name] ?? ''}
                onChange={(value) => {
                  setLocationError(undefined);
                  control.onChange({ ...coordinates, [name]: value });
                }}
                isNumeric
                isInvalid={Boolean(control.error)}
              />
            </Field>
          ))}
        </FieldRow>
      </ItemInputContext>
      <Button
        label={translate('device.place.useCurrent')}
        icon="locate-fixed"
        variant="soft"
        isBusy={isLocating}
        onPress={() => void fillCurrentPosition()}
        className="mt-1"
      />
    </FixedOrVariableField>
  );
}
