import type { ErrorTexts } from "@/lib/api/error-text";
import type { Schemas } from "@/lib/api/types";

export const MESSAGE_ERROR_TEXTS: ErrorTexts = {
  conversation_not_found: "You’re no longer in this conversation.",
  recipient_unavailable: "That colleague’s account is no longer active.",
  group_full: "A group can have up to 250 members.",
  message_empty: "Write a message first.",
  message_too_long: "That message is too long.",
  request_too_large: "That file is too large. The limit is 25 MB.",
  invalid_file_name: "That file’s name can’t be used. Rename it and attach it again.",
  file_not_found: "That file is no longer available.",
  storage_full: "The server is full. Tell your administrator.",
  sms_disabled: "Your company has turned off SMS.",
  sms_gateway_missing: "SMS isn’t set up on your company’s server yet.",
  sms_sender_missing: "You have no company number to text from. Ask your administrator for one.",
  sms_attachment_unsupported: "Files can’t be sent by SMS.",
  caller_id_not_assigned: "That company number is no longer yours.",
  invalid_number: "Enter a full phone number, with its area code.",
  emergency_number: "Emergency numbers can’t be texted from Deskline.",
  premium_number: "Your company doesn’t allow texts to premium-rate numbers.",
  country_not_allowed: "Your company doesn’t allow texts to that country.",
};

export const SMS_FAILURE_TEXTS: Record<Schemas["SmsFailureReason"], string> = {
  rejected: "The carrier refused it.",
  undelivered: "It couldn’t be delivered.",
  unconfirmed: "The carrier didn’t confirm it, so it may have arrived.",
};
