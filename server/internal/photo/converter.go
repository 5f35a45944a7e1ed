// Package photo converts an uploaded image into upright, resized JPEGs without metadata.
package photo

import (
	"bufio"
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"image/color"
	"io"
	"io/fs"
	"os"
	"slices"
	"time"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the decoder.
	"golang.org/x/sync/semaphore"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
)

const (
	maxUploadBytes = 15 << 20
	maxPixelCount  = 50_000_000
	// maxSourceSide bounds the resampling tables, whose size follows the longer side and not the pixel count.
	maxSourceSide = 20_000
	// minDecodeWeight stands for the fixed buffers of one conversion, so that small images are bounded too.
	minDecodeWeight    = 6_000_000
	decodeQueueTimeout = 10 * time.Second
	jpegQuality        = 82
)

// MaxSideBySize gives the longer side of each rendition, in pixels.
var MaxSideBySize = map[api.PhotoSize]int{api.PhotoSizeFull: 1200, api.PhotoSizeThumbnail: 256}

var acceptedFormats = []string{"jpeg", "png", "webp"}

// Renditions holds one JPEG for each size.
type Renditions map[api.PhotoSize][]byte

// Converter bounds memory: uploads wait on disk, and concurrent decodes hold at most maxPixelCount pixels together.
type Converter struct {
	pixelBudget *semaphore.Weighted
}

// NewConverter returns an idle converter.
func NewConverter() *Converter {
	return &Converter{pixelBudget: semaphore.NewWeighted(maxPixelCount)}
}

// ConvertUpload checks upload by its content, and returns its renditions.
func (c *Converter) ConvertUpload(ctx context.Context, upload io.Reader) (Renditions, error) {
	file, err := os.CreateTemp("", "pickbay-photo-")
	if err != nil {
		return nil, fmt.Errorf("create temporary file: %w", err)
	}
	defer os.Remove(file.Name())
	defer file.Close()

	byteCount, err := copyUpload(file, upload)
	if err != nil {
		return nil, err
	}
	pixelCount, err := checkHeader(io.NewSectionReader(file, 0, byteCount))
	if err != nil {
		return nil, err
	}

	weight := max(pixelCount, minDecodeWeight)
	queueCtx, cancel := context.WithTimeout(ctx, decodeQueueTimeout)
	defer cancel()
	if c.pixelBudget.Acquire(queueCtx, weight) != nil {
		return nil, apperror.New(apperror.KindRateLimited, "photo_queue_full", "no photo decoder became free within %s", decodeQueueTimeout)
	}
	defer c.pixelBudget.Release(weight)
	return convertImage(bufio.NewReader(io.NewSectionReader(file, 0, byteCount)))
}

func copyUpload(file *os.File, upload io.Reader) (byteCount int64, err error) {
	byteCount, err = io.Copy(file, io.LimitReader(upload, maxUploadBytes+1))
	if _, isFileError := errors.AsType[*fs.PathError](err); isFileError {
		return 0, fmt.Errorf("write temporary file: %w", err)
	}
	if err != nil {
		return 0, newUnreadableError()
	}
	if byteCount > maxUploadBytes {
		return 0, apperror.New(apperror.KindTooLarge, "photo_too_large", "photo is limited to 15 MiB")
	}
	return byteCount, nil
}

func checkHeader(source io.Reader) (pixelCount int64, err error) {
	config, format, err := image.DecodeConfig(source)
	if err != nil || !slices.Contains(acceptedFormats, format) || config.Width == 0 || config.Height == 0 {
		return 0, newUnreadableError()
	}
	pixelCount = int64(config.Width) * int64(config.Height)
	if pixelCount > maxPixelCount || max(config.Width, config.Height) > maxSourceSide {
		return 0, apperror.New(apperror.KindTooLarge, "photo_too_large",
			"photo is %d × %d pixels; the limits are 50 megapixels and %d pixels on a side", config.Width, config.Height, maxSourceSide)
	}
	return pixelCount, nil
}

// convertImage encodes from pixels alone, which drops all metadata.
func convertImage(source io.Reader) (Renditions, error) {
	decoded, err := imaging.Decode(source, imaging.AutoOrientation(true))
	if err != nil {
		return nil, newUnreadableError()
	}
	fullSide := MaxSideBySize[api.PhotoSizeFull]
	resized := imaging.Fit(decoded, fullSide, fullSide, imaging.CatmullRom)
	background := imaging.New(resized.Rect.Dx(), resized.Rect.Dy(), color.White)
	opaque := imaging.Overlay(background, resized, image.Point{}, 1)

	renditions := Renditions{}
	for size, side := range MaxSideBySize {
		var encoded bytes.Buffer
		if err := imaging.Encode(&encoded, imaging.Fit(opaque, side, side, imaging.CatmullRom), imaging.JPEG, imaging.JPEGQuality(jpegQuality)); err != nil {
			return nil, fmt.Errorf("encode %s rendition: %w", size, err)
		}
		renditions[size] = encoded.Bytes()
	}
	return renditions, nil
}

func newUnreadableError() error {
	return apperror.NewInvalidField("photo", "photo_unreadable", "photo is not a complete JPEG, PNG or WebP image")
}
