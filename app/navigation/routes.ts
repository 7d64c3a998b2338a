import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { Schemas } from "@/lib/api/types";

export type TabParams = {
  Calls: undefined;
  Team: undefined;
  Messages: undefined;
  Voicemail: undefined;
  Queues: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  Welcome: undefined;
  ScanCode: undefined;
  PasteLink: undefined;
  RedeemCode: { code: string };
  SignIn: undefined;
  Permissions: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Dialer: { number?: string } | undefined;
  ActiveCall: undefined;
  Transfer: { callId: string };
  CallDetails: { record: Schemas["CallRecord"] };
  Colleague: { colleagueId: string };
  Conversation: { conversationId: string };
  Media: { fileKey: string; name: string; mime: string };
  NewChat: undefined;
  NewGroup: undefined;
  NewSms: undefined;
  GroupDetails: { conversationId: string };
  RenameGroup: { conversationId: string; name: string };
  AddMembers: { conversationId: string };
  VoicemailDetails: { voicemailId: string; shouldPlay?: boolean };
  Greetings: undefined;
  RecordGreeting: undefined;
  QueueAgents: { queueId: string; name: string };
  Status: undefined;
  Ringtone: undefined;
  ChangePassword: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<RootStackParams>
>;

// Types useNavigation() in components and hooks, which cannot import from app/.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParams {}
  }
}
