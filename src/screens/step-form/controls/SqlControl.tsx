import type { JSX } from 'react';
import type { SqlSettings } from '../../../actions/script/sql-params';
import { LocalVariables } from './LocalVariables';
import type { ParamControlProps } from './param-control';
import { CodeField } from './TextControls';

export function SqlControl(control: ParamControlProps<SqlSettings>): JSX.Element {
  return (
    <LocalVariables names={control.param.settings.localNames} params={control.params}>
      <CodeField control={control} language="sql" hasVariables />
    </LocalVariables>
  );
}
