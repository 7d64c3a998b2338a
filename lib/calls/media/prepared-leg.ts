import type { Schemas } from "@/lib/api/types";

import type { MediaLeg } from "./media-leg";

export type SendPreparedOffer = (sdpOffer: string) => Promise<Schemas["PreparedLeg"]>;

/** A leg that connects while its call rings, with audio inactive in both directions. */
export interface PreparedLeg {
  readonly leg: MediaLeg;
  /** Until this is set, the offer can still go into an answer request. */
  isOfferSent: boolean;
  /** Set once its SDP answer is applied. */
  response?: Schemas["PreparedLeg"];
}

/** `isNeeded` returns false once `leg` is closed or its call has stopped ringing. */
export function prepareLeg(
  leg: MediaLeg,
  sendOffer: SendPreparedOffer,
  isNeeded: () => boolean,
): PreparedLeg {
  const preparedLeg: PreparedLeg = { leg, isOfferSent: false };

  async function negotiateLeg() {
    const sdpOffer = await leg.sdpOffer;
    if (!isNeeded()) return;
    preparedLeg.isOfferSent = true;
    const response = await sendOffer(sdpOffer);
    if (!isNeeded()) return;
    await leg.setAudioDirection("inactive", response.sdpAnswer);
    preparedLeg.response = response;
  }

  // After a failure `response` stays unset, so answering negotiates a new leg.
  negotiateLeg().catch(() => undefined);
  return preparedLeg;
}
