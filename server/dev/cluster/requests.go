package cluster

import (
	"bytes"
	"errors"
	"fmt"
	"image"
	"image/jpeg"
	"mime/multipart"
	"net/http"

	"github.com/google/uuid"

	"pickbay/server/api"
)

// NewGetRequest returns a GET of the formatted path.
func NewGetRequest(format string, arguments ...any) Request {
	return Request{Method: http.MethodGet, Path: fmt.Sprintf(format, arguments...)}
}

// NewWriteRequest returns a request with body for the formatted path.
func NewWriteRequest(method string, body any, format string, arguments ...any) Request {
	return Request{Method: method, Path: fmt.Sprintf(format, arguments...), Body: body}
}

// NewOrderRequest returns the marketplace's request for one unit of each product.
func NewOrderRequest(storeID uuid.UUID, order api.NewOrder, productIDs []uuid.UUID) Request {
	for _, productID := range productIDs {
		order.Items = append(order.Items, api.NewOrderItem{ProductID: productID, Qty: 1})
	}
	return NewWriteRequest(http.MethodPost, order, "/marketplace/stores/%s/orders", storeID)
}

// NewTransitionRequest returns the request that changes an order's status.
func NewTransitionRequest(orderID uuid.UUID, from, to api.OrderStatus) Request {
	body := api.TransitionRequest{ExpectedStatus: from, Status: to, Reason: "Too busy"}
	return NewWriteRequest(http.MethodPost, body, "/orders/%s/transition", orderID)
}

// NewPhotoRequest returns the upload of a square JPEG with sides of sizePixels.
func NewPhotoRequest(productID uuid.UUID, sizePixels int) (Request, error) {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("photo", "photo.jpg")
	if err != nil {
		return Request{}, err
	}
	err = errors.Join(jpeg.Encode(part, image.NewRGBA(image.Rect(0, 0, sizePixels, sizePixels)), nil), form.Close())
	request := NewWriteRequest(http.MethodPut, body.Bytes(), "/products/%s/photo", productID)
	request.ContentType = form.FormDataContentType()
	return request, err
}
