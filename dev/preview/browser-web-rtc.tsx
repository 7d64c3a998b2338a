import { useEffect, useRef } from "react";

import type { MediaTrack, VideoViewProps, WebRtcAdapter } from "@/lib/adapters/web-rtc";

export function createBrowserWebRtc(): WebRtcAdapter {
  return {
    createPeerConnection(iceServers) {
      const connection = new RTCPeerConnection({ iceServers });
      // A phone plays received audio by itself. A browser needs an element for it.
      const speaker = Object.assign(new Audio(), { autoplay: true });
      connection.addEventListener("track", ({ track }) => {
        if (track.kind === "audio") speaker.srcObject = new MediaStream([track]);
      });
      return connection;
    },
    captureMicrophone: () => captureTrack({ audio: true }),
    captureCamera: (facing) =>
      captureTrack({ video: { facingMode: facing === "front" ? "user" : "environment" } }),
    releaseTrack: (track) => getBrowserTrack(track).stop(),
    VideoView: BrowserVideoView,
  };
}

async function captureTrack(constraints: MediaStreamConstraints): Promise<MediaTrack> {
  const [track] = (await navigator.mediaDevices.getUserMedia(constraints)).getTracks();
  if (!track) throw new Error(`getUserMedia returned no track for ${JSON.stringify(constraints)}`);
  return track;
}

function getBrowserTrack(track: MediaTrack): MediaStreamTrack {
  if (track instanceof MediaStreamTrack) return track;
  throw new Error(`track '${track.id}' is not a MediaStreamTrack`);
}

function BrowserVideoView({ track, isMirrored }: VideoViewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = new MediaStream([getBrowserTrack(track)]);
  }, [track]);
  const transform = isMirrored ? "scaleX(-1)" : undefined;
  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      style={{ position: "absolute", width: "100%", height: "100%", objectFit: "cover", transform }}
    />
  );
}
