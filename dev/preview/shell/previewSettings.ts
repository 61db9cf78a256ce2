import {LANGUAGES} from '@chartwren/domain';
import {z} from 'zod';

export const PHONE_WIDTHS = ['320', '360', '412'] as const;
export const COLOR_SCHEMES = ['light', 'dark'] as const;

/** In dp, like the widths. */
export const PHONE_HEIGHT_BY_WIDTH = {320: 640, 360: 780, 412: 892};

const settingsSchema = z.object({
  width: z.enum(PHONE_WIDTHS).catch('360'),
  language: z.enum(LANGUAGES).catch('en'),
  colorScheme: z.enum(COLOR_SCHEMES).catch('light'),
  phoneCount: z.enum(['1', '2']).catch('1'),
});

export type PreviewSettings = z.infer<typeof settingsSchema>;

/** The settings live in the page's query string, so they survive a reload. */
export function readSettings(): PreviewSettings {
  return settingsSchema.parse(
    Object.fromEntries(new URLSearchParams(window.location.search)),
  );
}

export function writeSettings(settings: PreviewSettings): void {
  window.history.replaceState(null, '', `?${new URLSearchParams(settings)}`);
}
