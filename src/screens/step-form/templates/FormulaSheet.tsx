import { useState, type JSX } from 'react';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useTextInsertion } from '../../../components/values/useTextInsertion';
import { compileExpression } from '../../../engine/expressions/expression';
import { EXPRESSION_FUNCTIONS } from '../../../engine/expressions/functions';
import { useTranslate } from '../../../hooks/useTranslate';
import { useConfirmDiscard } from '../../../hooks/useUnsavedChangesGuard';
import { getErrorMessage } from '../../../i18n/user-error';
import { ChipRow } from '../controls/ChipRow';

const MAX_VARIABLE_COUNT = 50;
const OPERATORS = ['+', '-', '*', '/', '(', ')', '%', '>', '<', '==', '??'];
const COMMON_FUNCTION_NAMES = ['round', 'length', 'sum', 'min', 'max', 'upper', 'lower', 'trim'];
const FUNCTION_NAMES = [...new Set([...COMMON_FUNCTION_NAMES, ...EXPRESSION_FUNCTIONS.keys()])];

export interface FormulaSheetProps {
  variableNames: string[];
  onSubmit(expression: string): void;
  onClose(): void;
}

/** Builds an expression from chips. It is open while it is mounted. */
export function FormulaSheet({ variableNames, onSubmit, onClose }: FormulaSheetProps): JSX.Element {
  const translate = useTranslate();
  const confirmDiscard = useConfirmDiscard();
  const [formula, setFormula] = useState('');
  const [error, setError] = useState<string>();
  const { inputProps, insertText } = useTextInsertion(formula, changeFormula);

  function changeFormula(text: string): void {
    setFormula(text);
    setError(undefined);
  }

  function submitFormula(): void {
    try {
      compileExpression(formula);
      onSubmit(formula.trim());
    } catch (compileError) {
      setError(getErrorMessage(compileError));
    }
  }

  async function closeSheet(): Promise<void> {
    if (formula === '' || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      isOpen
      title={translate('form.formula')}
      onClose={closeSheet}
      footer={
        <Button
          label={translate('form.insertFormula')}
          isDisabled={formula.trim() === ''}
          onPress={submitFormula}
          className="flex-1"
        />
      }
    >
      <Text variant="caption" color="muted">
        {translate('form.formulaExplanation')}
      </Text>
      <TextField
        {...inputProps}
        label={translate('form.formula')}
        isLabelHidden
        placeholder="round(price * 1.2, 2)"
        value={formula}
        onChangeText={changeFormula}
        error={error}
        isMono
      />
      {variableNames.length > 0 && (
        <ChipRow
          title={translate('tabs.variables')}
          labels={variableNames.slice(0, MAX_VARIABLE_COUNT)}
          onSelect={(name) => insertText(name)}
        />
      )}
      <ChipRow
        title={translate('form.operators')}
        labels={OPERATORS}
        onSelect={(operator) => insertText('()'.includes(operator) ? operator : ` ${operator} `)}
      />
      <ChipRow
        title={translate('form.functions')}
        labels={FUNCTION_NAMES}
        onSelect={(name) => insertText(`${name}(`)}
      />
    </Sheet>
  );
}
