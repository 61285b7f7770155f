import { i18n, translate } from '../i18n/i18n';
import type { ActionTexts } from '../i18n/action-texts';
import type { TranslationKey } from '../i18n/translation-key';
import type { ParamDefinitions } from '../engine/param-definition';
import { fileTemplates } from './categories/file-templates';
import { phoneTemplates } from './categories/phone-templates';
import { screenTemplates } from './categories/screen-templates';
import { serviceTemplates } from './categories/service-templates';
import { triggerTemplates } from './categories/trigger-templates';
import { webTemplates } from './categories/web-templates';
import type { Template } from './template-definition';

/** The heading of category X is the text `templates.category.X`. */
export const TEMPLATES_BY_CATEGORY = {
  screen: screenTemplates,
  triggers: triggerTemplates,
  phone: phoneTemplates,
  files: fileTemplates,
  web: webTemplates,
  services: serviceTemplates,
};

export type TemplateCategory = keyof typeof TEMPLATES_BY_CATEGORY;

export const TEMPLATE_CATEGORIES = Object.keys(TEMPLATES_BY_CATEGORY) as TemplateCategory[];

export const ALL_TEMPLATES: Template[] = Object.values(TEMPLATES_BY_CATEGORY).flat();

export type TemplateTexts = Pick<ActionTexts, 'title' | 'description' | 'params' | 'hints'>;

export function findTemplate(templateId: string): Template | undefined {
  return ALL_TEMPLATES.find(({ id }) => id === templateId);
}

/** Field x of rows input p has the name `p.x`. */
export function listInputNames({ inputs }: Template): string[] {
  return Object.entries(inputs).flatMap(([name, { settings }]) => {
    const { fields = {} } = settings as { fields?: ParamDefinitions };
    return [name, ...Object.keys(fields).map((fieldName) => `${name}.${fieldName}`)];
  });
}

export function getTemplateTexts(template: Template): TemplateTexts {
  const { id } = template;
  const getInputTexts = (prefix: string): Record<string, string> =>
    Object.fromEntries(
      listInputNames(template).flatMap((name) => {
        const key = `template.${id}.${prefix}.${name}`;
        return i18n.exists(key) ? [[name, translate(key as TranslationKey)]] : [];
      }),
    );
  return {
    title: translate(`template.${id}.title`),
    description: translate(`template.${id}.description`),
    params: getInputTexts('input'),
    hints: getInputTexts('hint'),
  };
}

/** Keeps the templates whose title or description holds every word of query. */
export function filterTemplates(templates: Template[], query: string): Template[] {
  const terms = query.toLowerCase().split(/\s+/);
  return templates.filter((template) => {
    const { title, description } = getTemplateTexts(template);
    const text = `${title} ${description}`.toLowerCase();
    return terms.every((term) => text.includes(term));
  });
}
