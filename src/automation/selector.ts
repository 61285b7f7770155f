import { z } from 'zod/mini';

export const TEXT_MATCH_MODES = ['best', 'exact', 'contains', 'regex'] as const;
/** `best` takes the exact matches, or else the texts that contain it as whole words. */
export type TextMatchMode = (typeof TEXT_MATCH_MODES)[number];

export const ANCHOR_RELATIONS = [
  'rightOf',
  'leftOf',
  'below',
  'above',
  'inside',
  'containing',
] as const;
export type AnchorRelation = (typeof ANCHOR_RELATIONS)[number];

const attributeFields = {
  /** Compared with the element's text, then with its hint and its description. */
  text: z.optional(z.string()),
  /** Applies to text and description. Default `best`. */
  matchMode: z.optional(z.enum(TEXT_MATCH_MODES)),
  description: z.optional(z.string()),
  /** With or without the package prefix. */
  resourceId: z.optional(z.string()),
  /** Fully qualified, or the last part. */
  className: z.optional(z.string()),
  isClickable: z.optional(z.boolean()),
  isEditable: z.optional(z.boolean()),
  isScrollable: z.optional(z.boolean()),
  isEnabled: z.optional(z.boolean()),
  isChecked: z.optional(z.boolean()),
  isSelected: z.optional(z.boolean()),
  isFocused: z.optional(z.boolean()),
};

const attributesSchema = z.object(attributeFields);

const criteriaSchema = z.object({
  ...attributeFields,
  /** Keeps the matches that stand in relation to the anchor, nearest first. */
  anchor: z.optional(z.object({ relation: z.enum(ANCHOR_RELATIONS), criteria: attributesSchema })),
  /** Takes that match, counted from 1 in reading order. -1 is the last. */
  index: z.optional(z.int()),
});

export const selectorSchema = z.object({
  /** Ranked: the first one that matches is used. */
  alternatives: z.array(criteriaSchema),
  /** What the step's sentence calls the element. */
  label: z.optional(z.string()),
  /** The app that the element was picked in. Other apps' elements do not match. */
  packageName: z.optional(z.string()),
});

export type ElementAttributes = z.infer<typeof attributesSchema>;
/** An element matches when it meets every field that is present. */
export type ElementCriteria = z.infer<typeof criteriaSchema>;
/** The value of an `element` parameter. */
export type Selector = z.infer<typeof selectorSchema>;

export function createTextSelector(
  text: string,
  matchMode: TextMatchMode = 'best',
  index?: number,
): Selector {
  return { alternatives: [{ text, matchMode, index }] };
}

/** `com.example:id/send` gives `send`. */
export function getShortId(resourceId: string): string {
  return resourceId.slice(resourceId.indexOf('/') + 1);
}

/** `android.widget.Button` gives `Button`. */
export function getShortClassName(className: string): string {
  return className.slice(className.lastIndexOf('.') + 1);
}

export function getCriteriaLabel(criteria: ElementCriteria): string {
  return (
    criteria.text ||
    criteria.description ||
    getShortId(criteria.resourceId ?? '') ||
    getShortClassName(criteria.className ?? '') ||
    (criteria.anchor ? getCriteriaLabel(criteria.anchor.criteria) : '')
  );
}

export function getSelectorLabel({ label, alternatives }: Selector): string {
  return label || getCriteriaLabel(alternatives[0] ?? {});
}
