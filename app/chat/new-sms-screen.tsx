import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { View } from "react-native";

import { DirectoryRow } from "@/components/directory/directory-row";
import { SmsSenderPicker } from "@/components/messages/sms-sender-picker";
import { Avatar } from "@/components/ui/avatar";
import { Banner } from "@/components/ui/banner";
import { ListRow } from "@/components/ui/list-row";
import { QueryList } from "@/components/ui/query-list";
import { KeyboardScreen } from "@/components/ui/screen";
import { Spinner } from "@/components/ui/spinner";
import { TextField } from "@/components/ui/text-field";
import { useDirectorySearch } from "@/hooks/use-directory";
import { usePermissionAction } from "@/hooks/use-permission-action";
import { useRegionCode } from "@/hooks/use-region-code";
import { useServices } from "@/hooks/use-services";
import { getErrorText } from "@/lib/api/error-text";
import { MESSAGE_ERROR_TEXTS } from "@/lib/messages/error-text";
import { formatPhoneNumber } from "@/lib/phone-number/format-phone-number";
import { parseDialTarget } from "@/lib/phone-number/parse-dial-target";

import type { RootScreenProps } from "../navigation/routes";

export function NewSmsScreen({ navigation }: RootScreenProps<"NewSms">) {
  const regionCode = useRegionCode();
  const [text, setText] = useState("");
  const [callerId, setCallerId] = useState<string>();
  const { query, contacts } = useDirectorySearch(text);
  const contactsAction = usePermissionAction("contacts");
  const { messages } = useServices();
  const openThread = useMutation({
    mutationFn: (numberText: string) => messages.openSmsThread(numberText, regionCode, callerId),
    onSuccess: ({ id }) => navigation.replace("Conversation", { conversationId: id }),
  });
  const target = parseDialTarget(text, regionCode);
  const typedNumber = target.kind === "external" ? target.number : undefined;
  // A contact gets one row for each of its numbers.
  const recipients = contacts.flatMap((contact) =>
    contact.numbers.map((number) => ({ ...contact, numbers: [number] as [string] })),
  );

  function changeText(newText: string) {
    setText(newText);
    openThread.reset();
  }

  function getRowProps(number: string) {
    const isPending = openThread.isPending && openThread.variables === number;
    return {
      disabled: openThread.isPending,
      trailing: isPending && <Spinner />,
      onPress: () => openThread.mutate(number),
    };
  }

  return (
    <KeyboardScreen>
      <View className="px-4 pt-2">
        <TextField
          autoFocus
          label="To"
          placeholder="Name or phone number"
          autoCorrect={false}
          enterKeyHint="next"
          value={text}
          error={openThread.error ? getErrorText(openThread.error, MESSAGE_ERROR_TEXTS) : undefined}
          onChangeText={changeText}
          onSubmitEditing={() => text.trim() && openThread.mutate(text)}
        />
        <SmsSenderPicker callerId={callerId} onChange={setCallerId} />
      </View>
      {contactsAction && !typedNumber && (
        <Banner
          icon="contacts"
          color="primary"
          title="Text your contacts by name"
          message="They never leave this phone."
          action={contactsAction}
        />
      )}
      {typedNumber && (
        <ListRow
          title={`Text ${formatPhoneNumber(typedNumber, regionCode)}`}
          titleColor="primary"
          leading={<Avatar id="" icon="sms" />}
          {...getRowProps(typedNumber)}
        />
      )}
      {(recipients.length > 0 || !typedNumber) && (
        <QueryList
          // The contacts are on the phone, so the directory's loading and error states do not apply.
          query={{ ...query, data: recipients, isError: false }}
          items={recipients}
          keyExtractor={({ id, numbers }) => `${id} ${numbers[0]}`}
          emptyState={{
            icon: "sms",
            title: text.trim() ? "No matching contacts" : "Who do you want to text?",
            message: "Enter a number with its area code.",
          }}
          renderItem={({ item }) => <DirectoryRow entry={item} {...getRowProps(item.numbers[0])} />}
        />
      )}
    </KeyboardScreen>
  );
}
