import { useMutation } from "@tanstack/react-query";

import { useShowCallError } from "./use-show-call-error";

/** Runs a call command, with its pending state for the control and a toast if it fails. */
export function useCallCommand<Argument = void>(command: (argument: Argument) => Promise<unknown>) {
  const showCallError = useShowCallError();
  const { mutate, isPending } = useMutation({ mutationFn: command, onError: showCallError });
  return { runCommand: mutate, isPending };
}
