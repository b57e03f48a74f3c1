// Package audio checks voice clips and stores them on disk.
package audio

import (
	"errors"
	"fmt"
	"math"
	"path/filepath"

	"github.com/gabriel-vasile/mimetype"

	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
)

// MaxBytes is the size limit of a clip.
const MaxBytes = 5 << 20

// maxDurationSec is more than MaxBytes can hold at any bit rate in use, so only a damaged header exceeds it.
const maxDurationSec = 6 * 60 * 60

// errNotAAC is returned for an MP4 file with video or with another codec.
var errNotAAC = errors.New("the MP4 file does not hold exactly one AAC track")

// Clip describes a complete file in a format that iOS and Android play.
type Clip struct {
	Extension string
	// DurationSec is rounded to the nearest second, and is at least 1.
	DurationSec int
}

type format struct {
	// detectedType is the mimetype of the file, or an ancestor of it.
	detectedType   string
	extension      string
	contentType    string
	measureSeconds func(data []byte) (float64, error)
}

var formats = []format{
	// Recorders write audio-only files under many MP4 brands, so the tracks decide.
	{"video/mp4", ".m4a", "audio/mp4", measureM4A},
	{"audio/aac", ".aac", "audio/aac", measureADTS},
	{"audio/mpeg", ".mp3", "audio/mpeg", measureMP3},
	{"audio/wav", ".wav", "audio/wav", measureWAV},
}

// Inspect detects the format and duration of data. It fails with body_too_large, with
// unsupported_audio, or with invalid_request for a truncated or damaged file.
func Inspect(data []byte) (Clip, error) {
	if len(data) > MaxBytes {
		return Clip{}, apperror.New(api.ErrorCodeBodyTooLarge, "audio must be at most %d bytes, got %d", MaxBytes, len(data))
	}
	detected := mimetype.Detect(data)
	detectedFormat, ok := findFormat(detected)
	if !ok {
		return Clip{}, newUnsupportedError(detected.String())
	}
	seconds, err := detectedFormat.measure(data)
	if errors.Is(err, errNotAAC) {
		return Clip{}, newUnsupportedError("an MP4 file with other tracks")
	}
	if err != nil {
		return Clip{}, apperror.NewInvalidField("audio", "is a truncated or damaged %s file: %.200s", detectedFormat.contentType, err.Error())
	}
	return Clip{Extension: detectedFormat.extension, DurationSec: max(1, int(math.Round(seconds)))}, nil
}

// GetContentType returns the media type of a file whose name ends in the Extension of a Clip.
func GetContentType(fileName string) string {
	for _, candidate := range formats {
		if candidate.extension == filepath.Ext(fileName) {
			return candidate.contentType
		}
	}
	return "application/octet-stream"
}

func findFormat(detected *mimetype.MIME) (format, bool) {
	for ; detected != nil; detected = detected.Parent() {
		for _, candidate := range formats {
			if detected.Is(candidate.detectedType) {
				return candidate, true
			}
		}
	}
	return format{}, false
}

func (f format) measure(data []byte) (seconds float64, err error) {
	// The MP4 parser dereferences mandatory boxes without checking that a damaged file has them.
	defer func() {
		if cause := recover(); cause != nil {
			err = errors.New("a mandatory structure is missing")
		}
	}()
	seconds, err = f.measureSeconds(data)
	// The negated form also refuses NaN, which a rate of 0 gives.
	if err == nil && !(seconds > 0 && seconds <= maxDurationSec) {
		err = fmt.Errorf("the duration is %g seconds", seconds)
	}
	return seconds, err
}

func newUnsupportedError(actual string) error {
	return apperror.New(api.ErrorCodeUnsupportedAudio, "audio must be AAC/M4A, MP3 or WAV, got %s", actual)
}
