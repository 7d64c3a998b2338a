import { createStore } from "zustand/vanilla";

import type {
  AudioRoute,
  SystemCall,
  SystemCallEvent,
  SystemCallPreferences,
  SystemCallUi,
  SystemEndReason,
} from "@/lib/adapters/system-call-ui";

import { EventQueue } from "./event-queue";

export interface FakeSystemCall extends SystemCall {
  state: "ringing" | "connecting" | "connected";
  isMuted: boolean;
  isHeld: boolean;
}

export class FakeSystemCallUi implements SystemCallUi {
  readonly store = createStore<{ calls: FakeSystemCall[] }>(() => ({ calls: [] }));
  readonly endReasons = new Map<string, SystemEndReason>();
  preferences: SystemCallPreferences | null = null;
  foregroundRequestCount = 0;
  private audioRoutes: AudioRoute[] = [
    { id: "earpiece", kind: "earpiece", deviceName: null, isSelected: true },
    { id: "speaker", kind: "speaker", deviceName: null, isSelected: false },
  ];
  private readonly events = new EventQueue<SystemCallEvent>();

  get calls() {
    return this.store.getState().calls;
  }

  /** Acts as the user on the system's call screen. */
  emit(event: SystemCallEvent) {
    if (event.type === "answer") this.patchCall(event.callId, { state: "connecting" });
    if (event.type === "mute") this.patchCall(event.callId, { isMuted: event.isMuted });
    if (event.type === "hold") this.patchCall(event.callId, { isHeld: event.isHeld });
    if (event.type === "end" || event.type === "refuse") this.removeCall(event.callId);
    this.events.emit(event);
  }

  /** Adds an accessory and routes the audio to it, as the system does. */
  connectBluetoothDevice(deviceName: string) {
    this.audioRoutes.push({ id: deviceName, kind: "bluetooth", deviceName, isSelected: false });
    void this.selectAudioRoute("", deviceName);
  }

  subscribe(listener: (event: SystemCallEvent) => void) {
    return this.events.subscribe(listener);
  }

  async listCallIds() {
    return this.calls.map((call) => call.callId);
  }

  reportIncomingCall(call: SystemCall) {
    this.addCall(call, "ringing");
  }

  reportOutgoingCall(call: SystemCall) {
    this.addCall(call, "connecting");
  }

  // Like CallKit, the next three echo each command as an event.
  answerCall(callId: string) {
    this.emit({ type: "answer", callId });
  }

  setMuted(callId: string, isMuted: boolean) {
    this.emit({ type: "mute", callId, isMuted });
  }

  setHeld(callId: string, isHeld: boolean) {
    this.emit({ type: "hold", callId, isHeld });
  }

  reportConnected(callId: string) {
    this.patchCall(callId, { state: "connected" });
  }

  updateCall(call: SystemCall) {
    this.patchCall(call.callId, call);
  }

  endCall(callId: string, reason: SystemEndReason) {
    if (this.hasCall(callId)) this.endReasons.set(callId, reason);
    this.removeCall(callId);
  }

  bringAppToForeground() {
    this.foregroundRequestCount += 1;
  }

  async listAudioRoutes() {
    return this.audioRoutes;
  }

  async selectAudioRoute(_callId: string, routeId: string) {
    this.audioRoutes = this.audioRoutes.map((route) => ({
      ...route,
      isSelected: route.id === routeId,
    }));
    this.events.emit({ type: "audio_route_change" });
  }

  async applyPreferences(preferences: SystemCallPreferences) {
    this.preferences = preferences;
  }

  private hasCall(callId: string) {
    return this.calls.some((call) => call.callId === callId);
  }

  private addCall(call: SystemCall, state: FakeSystemCall["state"]) {
    if (this.hasCall(call.callId)) return;
    this.store.setState({
      calls: [...this.calls, { ...call, state, isMuted: false, isHeld: false }],
    });
  }

  private patchCall(callId: string, patch: Partial<FakeSystemCall>) {
    this.store.setState({
      calls: this.calls.map((call) => (call.callId === callId ? { ...call, ...patch } : call)),
    });
  }

  private removeCall(callId: string) {
    this.store.setState({ calls: this.calls.filter((call) => call.callId !== callId) });
  }
}
