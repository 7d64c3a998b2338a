import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { createGreetingRecorder } from "@/lib/voicemail/greeting-recorder";

import { useHasCall } from "./use-calls";
import { useServices } from "./use-services";
import { showVoicemailError } from "./use-voicemail";

export function useGreetings() {
  const { greetings } = useServices().voicemail;
  const onError = showVoicemailError;
  return {
    query: useQuery(greetings.query),
    activation: useMutation({ mutationFn: greetings.setActiveGreeting, onError }),
    deletion: useMutation({ mutationFn: greetings.deleteGreeting, onError }),
  };
}

/** A call or leaving the app stops the recording and keeps it. Unmounting discards it. */
export function useGreetingRecorder() {
  const { adapters } = useServices();
  const [recorder] = useState(() => createGreetingRecorder(adapters));
  const hasCall = useHasCall();

  useEffect(() => {
    if (hasCall) void recorder.stopRecording();
  }, [hasCall, recorder]);

  useEffect(() => {
    const unsubscribe = adapters.appLifecycle.subscribe((isForeground) => {
      if (!isForeground) void recorder.stopRecording();
    });
    return () => {
      unsubscribe();
      void recorder.discardDraft();
    };
  }, [adapters, recorder]);

  return { ...recorder, ...useStore(recorder.store), hasCall };
}
