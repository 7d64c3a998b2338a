/** SVG is left out on purpose: it can contain scripts, so it is treated as any other file. */
const INLINE_IMAGE_MIME = /^image\/(?:jpeg|png|gif|webp|heic|heif|avif)$/;
const PLAYABLE_VIDEO_MIME = /^video\/(?:mp4|quicktime|webm|3gpp)$/;

export type AttachmentKind = "image" | "video" | "file";

export function getAttachmentKind(mime: string): AttachmentKind {
  if (INLINE_IMAGE_MIME.test(mime)) return "image";
  return PLAYABLE_VIDEO_MIME.test(mime) ? "video" : "file";
}

/** Describes an attachment in a few words, for the conversation list. */
export function describeAttachment({ name, mime }: { name: string; mime: string }): string {
  return { image: "Photo", video: "Video", file: name }[getAttachmentKind(mime)];
}
