import type { ErrorTexts } from "@/lib/api/error-text";
import type { Schemas } from "@/lib/api/types";
import { formatPhoneNumber, formatSavedNumber } from "@/lib/phone-number/format-phone-number";
import { parseDialTarget } from "@/lib/phone-number/parse-dial-target";

export type ForwardingRule = Schemas["ForwardingRule"];
export type ForwardingMode = ForwardingRule["mode"];

/** The form's fields, as typed. */
export interface ForwardingDraft {
  mode: ForwardingMode;
  target: string;
  ringSec: number;
}

export const MIN_RING_SEC = 5;
export const MAX_RING_SEC = 60;

export const FORWARDING_ERROR_TEXTS = {
  forwarding_target_missing: "Enter an extension or a phone number.",
  forwarding_to_self: "That’s your own number. Enter a different one.",
  forwarding_to_park_slot: "That’s a park slot. Enter an extension or a phone number.",
  invalid_number: "That isn’t an extension or a full phone number.",
  unknown_number: "No one has that number. Check it and try again.",
  emergency_number: "Calls can’t be forwarded to an emergency number.",
  country_not_allowed: "Your company doesn’t allow calls to that country.",
  premium_number: "Your company doesn’t allow calls to premium-rate numbers.",
} satisfies ErrorTexts;

export function createForwardingDraft(rule: ForwardingRule, regionCode: string): ForwardingDraft {
  const target = formatSavedNumber(rule.target ?? "", regionCode);
  return { mode: rule.mode, target, ringSec: rule.ringSec };
}

/** Returns the text that says what is wrong with the draft's target, if anything. */
export function validateForwardingTarget(
  { mode, target }: ForwardingDraft,
  { extension, companySettings }: Schemas["Me"],
): string | undefined {
  if (mode === "off") return undefined;
  if (target.trim() === "") return FORWARDING_ERROR_TEXTS.forwarding_target_missing;
  const { kind, number } = parseDialTarget(target, companySettings.regionCode);
  if (kind === "invalid") return FORWARDING_ERROR_TEXTS.invalid_number;
  if (kind === "emergency") return FORWARDING_ERROR_TEXTS.emergency_number;
  return number === extension.number ? FORWARDING_ERROR_TEXTS.forwarding_to_self : undefined;
}

/** Converts a valid draft. Fields that its mode hides keep their saved values. */
export function createForwardingRule(draft: ForwardingDraft, me: Schemas["Me"]): ForwardingRule {
  const { mode } = draft;
  const { number } = parseDialTarget(draft.target, me.companySettings.regionCode);
  return {
    mode,
    target: mode === "off" ? me.forwarding.target : number,
    ringSec: mode === "no_answer" ? draft.ringSec : me.forwarding.ringSec,
  };
}

/** "Forwarding off" or "Forwarding to Ext. 102 when busy". */
export function describeForwarding({ mode, target }: ForwardingRule, regionCode: string): string {
  if (mode === "off" || !target) return "Forwarding off";
  const condition = { always: "", busy: " when busy", no_answer: " on no answer" }[mode];
  return `Forwarding to ${formatPhoneNumber(target, regionCode)}${condition}`;
}
