"""Reads a 16 kHz mono WAV file from stdin and prints its words."""

import os
import sys
import wave

from pocketsphinx import Decoder

LOWEST_PRIORITY = 19


def main() -> None:
    os.nice(LOWEST_PRIORITY)
    with wave.open(sys.stdin.buffer, "rb") as wav_file:
        pcm = wav_file.readframes(wav_file.getnframes())
    decoder = Decoder(loglevel="FATAL")
    decoder.start_utt()
    decoder.process_raw(pcm, full_utt=True)
    decoder.end_utt()
    if hypothesis := decoder.hyp():
        print(hypothesis.hypstr)


if __name__ == "__main__":
    main()
