import { View } from "react-native";

const MIN_BAR_HEIGHT = 4;
const METER_HEIGHT = 72;

interface LevelMeterProps {
  /** From 0 to 1, oldest first. */
  levels: number[];
  isLive: boolean;
}

export function LevelMeter({ levels, isLive }: LevelMeterProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Microphone level"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((levels.at(-1) ?? 0) * 100)}
      className="flex-row items-center justify-center gap-[3px]"
      style={{ height: METER_HEIGHT }}
    >
      {levels.map((level, index) => (
        <View
          key={index}
          className={`w-1 rounded-full ${isLive ? "bg-danger" : "bg-outline/50"}`}
          style={{ height: Math.max(MIN_BAR_HEIGHT, level ** 2 * METER_HEIGHT) }}
        />
      ))}
    </View>
  );
}
