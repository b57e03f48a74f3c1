package audio_test

import (
	"encoding/binary"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/audio"
)

// contentTypes has an entry for each playable file in testdata.
var contentTypes = map[string]string{
	"tone.m4a": "audio/mp4", "faststart.m4a": "audio/mp4", "fragmented.m4a": "audio/mp4", "tone.aac": "audio/aac",
	"tone.mp3": "audio/mpeg", "untagged-vbr.mp3": "audio/mpeg", "tone.wav": "audio/wav",
}

func readTestFile(t testing.TB, fileName string) []byte {
	t.Helper()
	data, err := os.ReadFile(filepath.Join("testdata", fileName))
	require.NoError(t, err)
	return data
}

func TestInspect_ReadsFormatAndDuration(t *testing.T) {
	for fileName, expectedType := range contentTypes {
		t.Run(fileName, func(t *testing.T) {
			clip, err := audio.Inspect(readTestFile(t, fileName))

			require.NoError(t, err)
			require.Equal(t, 3, clip.DurationSec)
			require.Equal(t, expectedType, audio.GetContentType(clip.Extension))
		})
	}
}

// MP3 and ADTS declare no length, so a cut between two frames gives a valid shorter clip.
func TestInspect_RefusesFileCutInsideFrame(t *testing.T) {
	for fileName := range contentTypes {
		t.Run(fileName, func(t *testing.T) {
			data := readTestFile(t, fileName)

			_, err := audio.Inspect(data[:len(data)*2/3+1])

			require.ErrorContains(t, err, "invalid_request: audio is a truncated or damaged")
		})
	}
}

func TestInspect_RefusesEveryPrefixOfFileWithDeclaredLength(t *testing.T) {
	for _, fileName := range []string{"tone.m4a", "faststart.m4a", "tone.wav"} {
		data := readTestFile(t, fileName)
		for length := range min(len(data), 5000) {
			_, err := audio.Inspect(data[:length])
			require.Error(t, err, "the first %d bytes of %s", length, fileName)
		}
	}
}

func TestInspect_RefusesOtherFormats(t *testing.T) {
	files := map[string][]byte{
		"text":  []byte("not audio"),
		"AMR":   []byte("#!AMR\n\x3c\x00\x00"),
		"video": readTestFile(t, "video.mp4"),
	}
	for name, data := range files {
		t.Run(name, func(t *testing.T) {
			_, err := audio.Inspect(data)

			require.ErrorContains(t, err, "unsupported_audio: audio must be AAC/M4A, MP3 or WAV")
		})
	}
}

func TestInspect_AcceptsSizeUpToLimit(t *testing.T) {
	data := make([]byte, audio.MaxBytes+1)
	copy(data, readTestFile(t, "tone.wav"))

	_, errAtLimit := audio.Inspect(data[:audio.MaxBytes])
	_, errAboveLimit := audio.Inspect(data)

	require.NoError(t, errAtLimit)
	require.True(t, apperror.HasCode(errAboveLimit, api.ErrorCodeBodyTooLarge))
}

func TestInspect_RefusesDeeplyNestedBoxes(t *testing.T) {
	const fileTypeBoxBytes, boxHeaderBytes = 28, 8
	data := readTestFile(t, "tone.m4a")[:fileTypeBoxBytes]
	for depth := uint32(600_000); depth > 0; depth-- {
		data = append(binary.BigEndian.AppendUint32(data, depth*boxHeaderBytes), "trak"...)
	}

	_, err := audio.Inspect(data)

	require.ErrorContains(t, err, "invalid_request: audio is a truncated or damaged")
}

func FuzzInspect(f *testing.F) {
	for fileName := range contentTypes {
		f.Add(readTestFile(f, fileName))
	}
	f.Fuzz(func(t *testing.T, data []byte) {
		clip, err := audio.Inspect(data)

		if err != nil {
			var clientError *apperror.Error
			require.ErrorAs(t, err, &clientError)
			return
		}
		require.Positive(t, clip.DurationSec)
		require.Contains(t, []string{".m4a", ".aac", ".mp3", ".wav"}, clip.Extension)
	})
}
