import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { toast } from "sonner-native";

import { CardRow } from "@/components/ui/card-row";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { useServices } from "@/hooks/use-services";
import { getErrorText } from "@/lib/api/error-text";

export function SignOutRow() {
  const { session } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useMutation({
    mutationFn: () => session.signOut(),
    onError: (error) => toast.error("Couldn’t sign out", { description: getErrorText(error) }),
  });

  return (
    <>
      <CardRow
        icon="signOut"
        iconColor="danger"
        title="Sign out"
        titleColor="danger"
        accessory={null}
        isPending={signOut.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Sign out of Deskline?"
        message="Calls will stop ringing here, and your history and messages will be removed from this phone."
        confirmLabel="Sign out"
        isDestructive
        onConfirm={() => {
          setIsConfirming(false);
          signOut.mutate();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
