import { type AudioPlayer, setAudioModeAsync, useAudioPlayer } from "expo-audio";
import { useEffect, useRef } from "react";
import type { Visit } from "../../api/generated";
import { playHaptic } from "../../services/haptics";
import { isPlaybackAllowed } from "./isPlaybackAllowed";

const REQUEST_SOUND: number = require("../../../assets/sounds/request.wav");
const ALARM_SOUND: number = require("../../../assets/sounds/alarm.wav");

/** Plays a sound and a haptic when a request or an alarm joins `visits` after their first load. */
export function useArrivalAlerts(visits: Visit[] | undefined): void {
  const requestPlayer = useAudioPlayer(REQUEST_SOUND);
  const alarmPlayer = useAudioPlayer(ALARM_SOUND);
  const previousVisitsRef = useRef(visits);

  useEffect(() => {
    void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "duckOthers" });
  }, []);

  useEffect(() => {
    const previousVisits = previousVisitsRef.current;
    previousVisitsRef.current = visits;
    if (!visits || !previousVisits || !isPlaybackAllowed()) return;

    const arrivals = visits.filter(
      (visit) => !previousVisits.some(({ id, state }) => id === visit.id && state === visit.state),
    );
    if (arrivals.length === 0) return;

    const hasAlarm = arrivals.some(({ state }) => state === "alarm");
    playHaptic(hasAlarm ? "error" : "warning");
    playFromStart(hasAlarm ? alarmPlayer : requestPlayer);
  }, [visits, requestPlayer, alarmPlayer]);
}

function playFromStart(player: AudioPlayer): void {
  void player.seekTo(0);
  player.play();
}
