#!/bin/sh
# Writes the test clips, each a three-second tone, into the current directory. Needs ffmpeg.
set -eu
encode() { ffmpeg -v error -y -f lavfi -i sine=frequency=440:duration=3:sample_rate=8000 "$@"; }
encode -b:a 8k tone.m4a
encode -b:a 8k -movflags +faststart -brand mp42 -f mp4 faststart.m4a
encode -b:a 8k -movflags +empty_moov -frag_duration 1000000 fragmented.m4a
encode -b:a 8k tone.aac
encode -b:a 8k -write_id3v1 1 -metadata title=Tone tone.mp3
encode -q:a 9 -ar 16000 -id3v2_version 0 untagged-vbr.mp3
encode -c:a pcm_u8 tone.wav
encode -f lavfi -i color=size=16x16:rate=1:duration=3 -b:a 8k video.mp4
