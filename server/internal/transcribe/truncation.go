package transcribe

import (
	"bytes"
	"encoding/binary"
	"io"
)

// ffmpeg decodes what there is of a truncated file, and its strict mode also refuses files that
// merely have a damaged frame. So truncation is judged by the length that the container declares.
const (
	// A recorder that cannot seek declares about 2 or 4 GB in place of the length.
	minPlaceholderLength = 0x7f000000
	minCompleteShare     = 0.98
	headerLength         = 64
	maxOggPageLength     = 65307
	oggPageHeaderLength  = 27
)

// isTruncated reports whether file, which decoded to decodedSec, ends before its declared end.
func isTruncated(file *io.SectionReader, decodedSec float64) bool {
	start := getID3Length(readBytes(file, 0, headerLength))
	header := readBytes(file, start, headerLength)
	var declaredLength int64
	switch magic := string(header[:4]); {
	case magic == "OggS":
		return endsInsideOggPage(file)
	case magic == "fLaC":
		streamInfo := binary.BigEndian.Uint64(header[18:])
		rate, sampleCount := streamInfo>>44, streamInfo&(1<<36-1)
		return decodedSec*float64(rate) < minCompleteShare*float64(sampleCount)
	case magic == "RIFF":
		declaredLength = int64(binary.LittleEndian.Uint32(header[4:]))
	case magic == "FORM":
		declaredLength = int64(binary.BigEndian.Uint32(header[4:]))
	case string(header[4:8]) == "ftyp":
		declaredLength = sumMP4Boxes(file)
	default:
		declaredLength = getXingLength(header)
	}
	return declaredLength < minPlaceholderLength && float64(file.Size()-start) < minCompleteShare*float64(declaredLength)
}

// readBytes returns length bytes from offset, with zeros for those that cannot be read.
func readBytes(file *io.SectionReader, offset, length int64) []byte {
	data := make([]byte, length)
	count, _ := file.ReadAt(data, offset)
	clear(data[count:])
	return data
}

func getID3Length(header []byte) int64 {
	if !bytes.HasPrefix(header, []byte("ID3")) {
		return 0
	}
	return 10 + (int64(header[6])<<21 | int64(header[7])<<14 | int64(header[8])<<7 | int64(header[9]))
}

// getXingLength returns the byte count in an MP3's first frame, or 0 if it has none.
func getXingLength(header []byte) int64 {
	const frameAndByteCountFlags = 3
	index := max(bytes.Index(header[:40], []byte("Xing")), bytes.Index(header[:40], []byte("Info")))
	if index < 0 || header[index+7]&frameAndByteCountFlags != frameAndByteCountFlags {
		return 0
	}
	return int64(binary.BigEndian.Uint32(header[index+12:]))
}

func sumMP4Boxes(file *io.SectionReader) (length int64) {
	const minBoxLength = 8
	for {
		boxLength := int64(binary.BigEndian.Uint32(readBytes(file, length, 4)))
		if boxLength < minBoxLength {
			return length
		}
		length += boxLength
	}
}

func endsInsideOggPage(file *io.SectionReader) bool {
	tailLength := min(file.Size(), maxOggPageLength)
	tail := readBytes(file, file.Size()-tailLength, tailLength)
	page := tail[max(0, bytes.LastIndex(tail, []byte("OggS\x00"))):]
	if len(page) < oggPageHeaderLength {
		return true
	}
	tableEnd := oggPageHeaderLength + int(page[oggPageHeaderLength-1])
	pageLength := tableEnd
	for _, segmentLength := range page[oggPageHeaderLength:min(tableEnd, len(page))] {
		pageLength += int(segmentLength)
	}
	return len(page) < pageLength
}
