package audio

import (
	"bytes"
	"encoding/binary"
	"errors"
	"fmt"
	"io"

	"github.com/Eyevinn/mp4ff/aac"
	"github.com/Eyevinn/mp4ff/bits"
	"github.com/Eyevinn/mp4ff/mp4"
	"github.com/tcolgate/mp3"
	"golang.org/x/image/riff"
)

const (
	samplesPerAACFrame = 1024
	id3HeaderBytes     = 10
	// frameSyncByte starts every MP3 and ADTS frame. Any other byte after a frame starts a trailing tag.
	frameSyncByte = 0xff
)

func measureM4A(data []byte) (float64, error) {
	file, err := mp4.DecodeFileSR(bits.NewFixedSliceReader(data))
	if err != nil {
		return 0, err
	}
	if file.Moov == nil {
		return 0, errors.New("the moov box is missing")
	}
	if len(file.Moov.Traks) != 1 || file.Moov.Trak.Mdia.Minf.Stbl.Stsd.Mp4a == nil {
		return 0, errNotAAC
	}
	header := file.Moov.Trak.Mdia.Mdhd
	if file.IsFragmented() {
		tickCount, err := sumFragmentTicks(file)
		return float64(tickCount) / float64(header.Timescale), err
	}
	if file.Mdat == nil || file.Mdat.DataLength() == 0 {
		return 0, errors.New("the mdat box is missing or incomplete")
	}
	return float64(header.Duration) / float64(header.Timescale), nil
}

func sumFragmentTicks(file *mp4.File) (uint64, error) {
	var tickCount uint64
	for _, segment := range file.Segments {
		for _, fragment := range segment.Fragments {
			if fragment.Mdat == nil || fragment.Mdat.DataLength() == 0 {
				return 0, errors.New("the mdat box of a fragment is missing or incomplete")
			}
			for _, run := range fragment.Moof.Traf.Truns {
				tickCount += run.AddSampleDefaultValues(fragment.Moof.Traf.Tfhd, file.Moov.Mvex.Trex)
			}
		}
	}
	return tickCount, nil
}

func measureADTS(data []byte) (float64, error) {
	var seconds float64
	for len(data) > 0 && data[0] == frameSyncByte {
		header, offset, err := aac.DecodeADTSHeader(bytes.NewReader(data))
		if err != nil {
			return 0, err
		}
		frameBytes := int(header.HeaderLength) + int(header.PayloadLength)
		if offset != 0 || frameBytes > len(data) {
			return 0, errors.New("a frame is incomplete")
		}
		seconds += samplesPerAACFrame / float64(header.Frequency())
		data = data[frameBytes:]
	}
	return seconds, nil
}

func measureMP3(data []byte) (float64, error) {
	data = bytes.TrimLeft(skipID3Tag(data), "\x00")
	reader := bytes.NewReader(data)
	decoder := mp3.NewDecoder(reader)
	var (
		frame            mp3.Frame
		skippedByteCount int
		seconds          float64
	)
	for reader.Len() > 0 && data[len(data)-reader.Len()] == frameSyncByte {
		if err := decoder.Decode(&frame, &skippedByteCount); err != nil {
			return 0, fmt.Errorf("read frame: %w", err)
		}
		seconds += frame.Duration().Seconds()
	}
	return seconds, nil
}

// skipID3Tag removes a leading ID3v2 tag, whose pictures the decoder would mistake for frames.
func skipID3Tag(data []byte) []byte {
	if len(data) < id3HeaderBytes || !bytes.HasPrefix(data, []byte("ID3")) {
		return data
	}
	tagBytes := 0
	for _, sizeByte := range data[6:id3HeaderBytes] {
		tagBytes = tagBytes<<7 | int(sizeByte&0x7f)
	}
	return data[min(len(data), id3HeaderBytes+tagBytes):]
}

func measureWAV(data []byte) (float64, error) {
	_, chunks, err := riff.NewReader(bytes.NewReader(data))
	if err != nil {
		return 0, err
	}
	var header struct {
		FormatTag, ChannelCount    uint16
		SampleRate, BytesPerSecond uint32
	}
	for {
		chunkID, chunkBytes, content, err := chunks.Next()
		if err != nil {
			return 0, fmt.Errorf("find data chunk: %w", err)
		}
		switch string(chunkID[:]) {
		case "fmt ":
			if err := binary.Read(content, binary.LittleEndian, &header); err != nil {
				return 0, fmt.Errorf("read fmt chunk: %w", err)
			}
		case "data":
			if _, err := io.CopyN(io.Discard, content, int64(chunkBytes)); err != nil {
				return 0, fmt.Errorf("read data chunk of %d bytes: %w", chunkBytes, err)
			}
			return float64(chunkBytes) / float64(header.BytesPerSecond), nil
		}
	}
}
