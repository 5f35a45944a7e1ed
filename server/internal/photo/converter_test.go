package photo

import (
	"bytes"
	"context"
	"encoding/base64"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/jpeg"
	"slices"
	"testing"
	"testing/synctest"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
)

// rotatedExifSegment is a JPEG APP1 segment whose only tag is orientation 6: rotate 90° clockwise.
const rotatedExifSegment = "\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08" +
	"\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00"

func encodeImage(t *testing.T, width, height int, fill color.Color, format imaging.Format) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, imaging.Encode(&content, imaging.New(width, height, fill), format))
	return content.Bytes()
}

func encodeRotatedJPEG(t *testing.T) []byte {
	t.Helper()
	return slices.Insert(encodeImage(t, 40, 20, color.Black, imaging.JPEG), 2, []byte(rotatedExifSegment)...)
}

// encodePNGHeader returns a PNG that declares the given dimensions, without their pixels.
func encodePNGHeader(t *testing.T, width, height uint32) []byte {
	t.Helper()
	content := encodeImage(t, 1, 1, color.Black, imaging.PNG)
	binary.BigEndian.PutUint32(content[16:], width)
	binary.BigEndian.PutUint32(content[20:], height)
	binary.BigEndian.PutUint32(content[29:], crc32.ChecksumIEEE(content[12:29]))
	return content
}

func convertContent(ctx context.Context, content []byte) (Renditions, error) {
	return NewConverter().ConvertUpload(ctx, bytes.NewReader(content))
}

func convertAndDecode(t *testing.T, content []byte) image.Image {
	t.Helper()
	renditions, err := convertContent(t.Context(), content)
	require.NoError(t, err)
	decoded, err := jpeg.Decode(bytes.NewReader(renditions[api.PhotoSizeFull]))
	require.NoError(t, err)
	return decoded
}

func TestPixelLimitIsNamed(t *testing.T) {
	_, err := convertContent(t.Context(), encodePNGHeader(t, 10_000, 5_001))

	assert.ErrorContains(t, err, "50 megapixels")
}

func TestLargeImageIsResizedInProportion(t *testing.T) {
	assert.Equal(t, image.Pt(1200, 300), convertAndDecode(t, encodeImage(t, 1600, 400, color.Black, imaging.JPEG)).Bounds().Size())
}

func TestVeryThinImageKeepsOneRow(t *testing.T) {
	assert.Equal(t, image.Pt(1200, 1), convertAndDecode(t, encodeImage(t, 20_000, 1, color.Black, imaging.PNG)).Bounds().Size())
}

func TestImageIsTurnedUpright(t *testing.T) {
	assert.Equal(t, image.Pt(20, 40), convertAndDecode(t, encodeRotatedJPEG(t)).Bounds().Size())
}

func TestMetadataIsRemoved(t *testing.T) {
	renditions, err := convertContent(t.Context(), encodeRotatedJPEG(t))

	require.NoError(t, err)
	assert.NotContains(t, string(renditions[api.PhotoSizeFull]), "Exif")
}

func TestTransparencyBecomesWhite(t *testing.T) {
	pixel := convertAndDecode(t, encodeImage(t, 8, 8, color.Transparent, imaging.PNG)).At(0, 0)

	assert.Equal(t, color.Gray{Y: 255}, color.GrayModel.Convert(pixel))
}

func TestWebPIsAccepted(t *testing.T) {
	content, err := base64.StdEncoding.DecodeString("UklGRhoAAABXRUJQVlA4TA0AAAAvAAAAEAcQERGIiP4HAA==")
	require.NoError(t, err)

	assert.Equal(t, image.Pt(1, 1), convertAndDecode(t, content).Bounds().Size())
}

func TestUnacceptableUploadIsRefused(t *testing.T) {
	wholeJPEG := encodeImage(t, 400, 400, color.Black, imaging.JPEG)
	for name, test := range map[string]struct {
		content      []byte
		expectedKind apperror.Kind
	}{
		"empty":              {nil, apperror.KindInvalid},
		"SVG":                {[]byte(`<svg xmlns="http://www.w3.org/2000/svg"/>`), apperror.KindInvalid},
		"TIFF":               {encodeImage(t, 8, 8, color.Black, imaging.TIFF), apperror.KindInvalid},
		"truncated":          {wholeJPEG[:len(wholeJPEG)/2], apperror.KindInvalid},
		"over 15 MiB":        {slices.Concat(wholeJPEG, make([]byte, 15<<20)), apperror.KindTooLarge},
		"over 50 megapixels": {encodePNGHeader(t, 10_000, 5_001), apperror.KindTooLarge},
		"side over 20,000":   {encodePNGHeader(t, 20_001, 1), apperror.KindTooLarge},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := convertContent(t.Context(), test.content)
			assert.True(t, apperror.HasKind(err, test.expectedKind), "error: %v", err)
		})
	}
}

func TestUploadIsRefusedWhileThePixelBudgetStaysInUse(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		converter := NewConverter()
		require.True(t, converter.pixelBudget.TryAcquire(45_000_000))

		_, err := converter.ConvertUpload(t.Context(), bytes.NewReader(encodeRotatedJPEG(t)))

		assert.True(t, apperror.HasKind(err, apperror.KindRateLimited), "error: %v", err)
	})
}
