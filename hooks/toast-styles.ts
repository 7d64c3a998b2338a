/** Puts a toast's action beside its title, so that the toast covers less of the screen. */
export const SINGLE_ROW_TOAST_STYLES = {
  toast: { paddingVertical: 8 },
  textContainer: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  title: { flexShrink: 1 },
  buttons: { marginTop: 0 },
} as const;
