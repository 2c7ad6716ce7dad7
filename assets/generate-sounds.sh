#!/bin/sh
# Synthesises the feedback tones for both native projects. Needs SoX.
set -eu
cd "$(dirname "$0")"

# Usage: create_sound file_name sox_effects...
create_sound() {
  output_path=../android/app/src/main/res/raw/$1
  shift
  sox --no-dither --null --rate 44100 --bits 16 --channels 1 "$output_path" "$@"
  cp "$output_path" ../ios/Packrun/Sounds/
}

# One short, high tone that ends before the next scan.
create_sound tone_success.wav synth 0.09 sine 2093 fade t 0.004 0.09 0.03 gain -3

# Two low square-wave tones, whose harmonics stay audible on a phone speaker.
create_sound tone_error.wav \
  synth 0.16 square 311 fade t 0.005 0.16 0.02 gain -9 pad 0 0.05 : \
  synth 0.28 square 233 fade t 0.005 0.28 0.06 gain -9

# A rising major triad.
create_sound tone_alert.wav \
  synth 0.14 sine 1047 fade t 0.005 0.14 0.08 gain -3 : \
  synth 0.14 sine 1319 fade t 0.005 0.14 0.08 gain -3 : \
  synth 0.45 sine 1568 fade t 0.005 0.45 0.40 gain -3
