package product_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"image/png"
	"mime/multipart"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pickbay/server/api"
	"pickbay/server/dev/fixture"
	"pickbay/server/internal/apitest"
	"pickbay/server/internal/config"
)

func (s testStore) uploadPhoto(t *testing.T, productID uuid.UUID, content []byte) apitest.Response {
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("photo", "photo.jpg")
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return s.AsRetailer.SendBytes(http.MethodPut, formatProductPath(productID)+"/photo", form.FormDataContentType(), body.Bytes())
}

func encodeBlankPNG(t *testing.T) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, 400, 200))))
	return content.Bytes()
}

// setPhoto gives the product a 400 × 200 photo, and returns the photo's path.
func (s testStore) setPhoto(t *testing.T, productID uuid.UUID) string {
	t.Helper()
	return "/photos/" + apitest.Decode[api.Product](s.uploadPhoto(t, productID, encodeBlankPNG(t))).PhotoID.String()
}

func (s testStore) getAnonymously(path string) apitest.Response {
	return s.server.NewClient("").Get(path)
}

func TestPhotoIsServedWithoutATokenAndCachedForever(t *testing.T) {
	store := startStore(t)

	response := store.getAnonymously(store.setPhoto(t, store.Products[0].ID))

	assert.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
	assert.Equal(t, "public, max-age=31536000, immutable", response.Header.Get("Cache-Control"))
}

func TestSizeSelectsTheRendition(t *testing.T) {
	store := startStore(t)
	path := store.setPhoto(t, store.Products[0].ID)

	for query, expectedWidth := range map[string]int{"": 400, "?size=thumbnail": 256} {
		config, err := jpeg.DecodeConfig(bytes.NewReader(store.getAnonymously(path + query).Body))
		require.NoError(t, err)
		assert.Equal(t, expectedWidth, config.Width)
	}
}

func TestUploadOver15MebibytesIsRefused(t *testing.T) {
	store := startStore(t)

	response := store.uploadPhoto(t, store.Products[0].ID, make([]byte, 15<<20+1))

	assert.Contains(t, response.RequireError(http.StatusRequestEntityTooLarge, "photo_too_large").Message, "15 MiB")
}

func TestRefusedUploadKeepsTheCurrentPhoto(t *testing.T) {
	store := startStore(t)
	productID := store.Products[0].ID
	path := store.setPhoto(t, productID)

	store.uploadPhoto(t, productID, []byte("name,price")).RequireFieldError("photo", "photo_unreadable")

	assert.Equal(t, path, "/photos/"+store.getProduct(productID).PhotoID.String())
}

func TestUploadMustBeAMultipartForm(t *testing.T) {
	store := startStore(t)

	store.AsRetailer.Put(formatProductPath(store.Products[0].ID)+"/photo", "text").RequireError(http.StatusUnprocessableEntity, "invalid_input")
}

func TestAnotherStoreCannotSetAPhoto(t *testing.T) {
	store := startStore(t)
	otherStore := testStore{Store: store.server.CreateStore(fixture.Options{})}

	otherStore.uploadPhoto(t, store.Products[0].ID, nil).RequireError(http.StatusNotFound, "not_found")
}

func TestReplacedPhotoIsDeletedAfterADay(t *testing.T) {
	store := startStore(t)
	replacedPath, currentPath := store.setPhoto(t, store.Products[0].ID), store.setPhoto(t, store.Products[0].ID)

	store.server.AdvanceClock(24 * time.Hour)

	store.getAnonymously(replacedPath).RequireError(http.StatusNotFound, "not_found")
	store.getAnonymously(currentPath).RequireSuccess()
}

func TestPhotoOfADeletedProductIsDeletedAfterADay(t *testing.T) {
	store := startStore(t)
	path := store.setPhoto(t, store.Products[0].ID)
	store.AsRetailer.Delete(formatProductPath(store.Products[0].ID)).RequireSuccess()

	store.server.AdvanceClock(24 * time.Hour)

	store.getAnonymously(path+"?size=thumbnail").RequireError(http.StatusNotFound, "not_found")
}

func TestOrderKeepsAPhotoThatItsProductLost(t *testing.T) {
	store := startStore(t)
	productID := store.Products[0].ID
	store.setPhoto(t, productID)
	order := store.orderProduct(productID, 1)
	product := apitest.Decode[api.Product](store.AsRetailer.Delete(formatProductPath(productID) + "/photo"))
	require.Nil(t, product.PhotoID)

	store.server.AdvanceClock(24 * time.Hour)

	store.getAnonymously("/photos/" + store.GetOrder(order.ID).Items[0].PhotoID.String()).RequireSuccess()
}

func TestOrderKeepsThePhotoOfItsSubstitute(t *testing.T) {
	store := startStore(t)
	substituteID := store.Products[1].ID
	path := store.setPhoto(t, substituteID)
	order := store.AdvanceOrder(store.orderProduct(store.Products[0].ID, 1), api.OrderStatusPreparing)
	store.server.Exec(`UPDATE order_items SET substitute_photo_id = $1 WHERE order_id = $2`, store.getProduct(substituteID).PhotoID, order.ID)
	store.AsRetailer.Delete(formatProductPath(substituteID) + "/photo").RequireSuccess()

	store.server.AdvanceClock(24 * time.Hour)

	store.getAnonymously(path).RequireSuccess()
}

func startStoreWithObjectStore(t *testing.T, handler http.HandlerFunc) testStore {
	t.Helper()
	t.Parallel()
	objectStore := httptest.NewServer(handler)
	t.Cleanup(objectStore.Close)
	server := apitest.StartServer(t, func(settings *config.Config) { settings.Objects.URL.Host = objectStore.Listener.Addr().String() })
	return testStore{Store: server.CreateStore(fixture.Options{}), server: server}
}

func TestPhotoUploadIsUnavailableWhileTheObjectStoreIsDown(t *testing.T) {
	store := startStoreWithObjectStore(t, func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })

	response := store.uploadPhoto(t, store.createProduct(1), encodeBlankPNG(t))

	response.RequireError(http.StatusServiceUnavailable, "unavailable")
}

func TestPhotoIsUnavailableWhileTheObjectStoreAnswers503(t *testing.T) {
	store := startStoreWithObjectStore(t, func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(http.StatusServiceUnavailable) })

	store.getAnonymously("/photos/"+uuid.NewString()).RequireError(http.StatusServiceUnavailable, "unavailable")
}

func TestRefusedObjectStoreCredentialsAreAnInternalError(t *testing.T) {
	store := startStoreWithObjectStore(t, func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(http.StatusForbidden) })

	store.getAnonymously("/photos/"+uuid.NewString()).RequireError(http.StatusInternalServerError, "internal")
}
