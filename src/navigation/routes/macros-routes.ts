import { ImportScreen } from '../../screens/import/ImportScreen';
import { TemplateScreen } from '../../screens/templates/TemplateScreen';
import { TemplatesScreen } from '../../screens/templates/TemplatesScreen';
import type { TemplateId } from '../../templates/template-definition';
import type { ScreenMap } from '../route-types';

export type MacrosParamList = {
  /** The review of a document at uri, or of a file's text that arrived another way. */
  Import: { uri: string } | { text: string };
  Templates: undefined;
  Template: { templateId: TemplateId };
};

export const macrosScreens: ScreenMap<MacrosParamList> = {
  Import: { component: ImportScreen },
  Templates: { component: TemplatesScreen },
  Template: { component: TemplateScreen },
};
