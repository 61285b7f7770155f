import { z } from 'zod/mini';

/** Keeps a macro with many templates under the database's row limit. About 150 KB of PNG. */
export const MAX_INLINE_PNG_LENGTH = 200_000;

const sizeSchema = z.object({
  width: z.int().check(z.positive()),
  height: z.int().check(z.positive()),
});

export const inlineImageSchema = z.object({
  ...sizeSchema.shape,
  pngBase64: z.base64().check(z.minLength(1), z.maxLength(MAX_INLINE_PNG_LENGTH)),
  /** The screen that it was picked on, in the image's own pixels: smaller if it was downscaled. */
  screenSize: z.optional(sizeSchema),
});

/** A small PNG that is stored in the step, and so travels with an exported macro. */
export type InlineImage = z.infer<typeof inlineImageSchema>;

/** The value of a `templateImage` parameter: an inline image, or the user path of a file. */
export type TemplateImage = InlineImage | string;

export function getInlineImageUri({ pngBase64 }: InlineImage): string {
  return `data:image/png;base64,${pngBase64}`;
}
