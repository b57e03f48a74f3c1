package simulator

import (
	"encoding/binary"
	"math"
)

const (
	sampleRate      = 16000
	samplesPerNote  = sampleRate * 3 / 4
	bytesPerSample  = 2
	peakAmplitude   = 12000
	decayPerSecond  = 4
	wavHeaderLength = 44
)

// noteFrequencies are the Westminster chime, in hertz.
var noteFrequencies = []float64{659.26, 523.25, 587.33, 392, 392, 587.33, 659.26, 523.25}

// createAudioClip returns six seconds of mono 16-bit PCM as a WAV file.
func createAudioClip() []byte {
	dataLength := uint32(len(noteFrequencies) * samplesPerNote * bytesPerSample)
	order := binary.LittleEndian
	clip := order.AppendUint32([]byte("RIFF"), wavHeaderLength-8+dataLength)
	clip = order.AppendUint32(append(clip, "WAVEfmt "...), 16)
	clip = order.AppendUint16(clip, 1) // PCM
	clip = order.AppendUint16(clip, 1) // Channel count
	clip = order.AppendUint32(clip, sampleRate)
	clip = order.AppendUint32(clip, sampleRate*bytesPerSample)
	clip = order.AppendUint16(clip, bytesPerSample)
	clip = order.AppendUint16(clip, 8*bytesPerSample)
	clip = order.AppendUint32(append(clip, "data"...), dataLength)
	for _, frequency := range noteFrequencies {
		for index := range samplesPerNote {
			seconds := float64(index) / sampleRate
			sample := peakAmplitude * math.Exp(-decayPerSecond*seconds) * math.Sin(2*math.Pi*frequency*seconds)
			clip = order.AppendUint16(clip, uint16(int16(sample)))
		}
	}
	return clip
}
