/** Part of the key of cached output. Increment it when a scene renders to different bytes. */
export const RENDERER_VERSION = 1;
