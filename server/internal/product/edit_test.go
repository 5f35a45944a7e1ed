package product_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"pickbay/server/api"
	"pickbay/server/dev/fixture"
	"pickbay/server/internal/apitest"
)

func TestCreateTrimsText(t *testing.T) {
	store := startStore(t)

	product := apitest.Decode[api.Product](store.AsRetailer.Post("/products", newProductRequest(" 007 ", 3)))

	assert.Equal(t, "007", product.Sku)
}

func TestCreateRefusesInvalidFields(t *testing.T) {
	store := startStore(t)
	for _, test := range []struct {
		field, expectedCode string
		change              func(request *api.NewProduct)
	}{
		{"name", "required", func(request *api.NewProduct) { request.Name = " " }},
		{"name", "required", func(request *api.NewProduct) { request.Name = "\u00a0" }},
		{"name", "too_long", func(request *api.NewProduct) { request.Name = strings.Repeat("é", 121) }},
		{"sku", "required", func(request *api.NewProduct) { request.Sku = "\u00a0" }},
		{"priceMinor", "too_small", func(request *api.NewProduct) { request.PriceMinor = 0 }},
		{"stockCount", "too_small", func(request *api.NewProduct) { request.StockCount = -1 }},
	} {
		request := newProductRequest("basil", 1)
		test.change(&request)
		store.AsRetailer.Post("/products", request).RequireFieldError(test.field, test.expectedCode)
	}
}

func TestSkuIsUniqueWithoutRegardToLetterCase(t *testing.T) {
	store := startStore(t)
	store.AsRetailer.Post("/products", newProductRequest("herb-1", 1)).RequireSuccess()

	store.AsRetailer.Post("/products", newProductRequest(" HERB-1", 1)).RequireFieldError("sku", "sku_taken")
	store.patchProduct(store.createProduct(1), api.ProductUpdate{Sku: new("Herb-1")}).RequireFieldError("sku", "sku_taken")
}

func TestDeleteFreesTheSku(t *testing.T) {
	store := startStore(t)
	store.AsRetailer.Delete(formatProductPath(store.Products[0].ID)).RequireSuccess()

	store.AsRetailer.Post("/products", newProductRequest(store.Products[0].Sku, 1)).RequireSuccess()
}

func TestCreateRefusesProductPastTheLimit(t *testing.T) {
	store := startStore(t)
	store.server.Exec(`INSERT INTO products (id, store_id, name, sku, category, price_minor, stock_count, enabled, revision, updated_at)
		SELECT gen_random_uuid(), $1, 'Filler', 'filler-' || n, '', 1, 1, true, 0, now() FROM generate_series(1, $2::integer) AS n`,
		store.ID, 49_999-len(store.Products))
	store.createProduct(1)

	store.AsRetailer.Post("/products", newProductRequest("basil", 1)).RequireError(http.StatusUnprocessableEntity, "product_limit_reached")
}

func TestRenameKeepsStockThatSoldMeanwhile(t *testing.T) {
	store := startStore(t)
	productID := store.createProduct(2)
	store.orderProduct(productID, 1)

	product := apitest.Decode[api.Product](store.patchProduct(productID, api.ProductUpdate{Name: new("Thai basil")}))

	assert.Equal(t, "Thai basil", product.Name)
	assert.EqualValues(t, 1, product.StockCount)
}

func TestStaleStockEditIsRefusedWithTheCurrentCount(t *testing.T) {
	store := startStore(t)
	productID := store.createProduct(2)
	store.orderProduct(productID, 1)

	refusal := store.patchProduct(productID, api.ProductUpdate{StockCount: new(int32(9)), ExpectedStockCount: new(int32(2))}).
		RequireError(http.StatusConflict, "stock_changed")

	assert.EqualValues(t, 1, refusal.Params["stockCount"])
	assert.EqualValues(t, 1, store.getProduct(productID).StockCount)
}

func TestStockEditNeedsExpectedStockCount(t *testing.T) {
	store := startStore(t)

	store.patchProduct(store.createProduct(2), api.ProductUpdate{StockCount: new(int32(9))}).RequireFieldError("expectedStockCount", "required")
}

func TestRetriedStockEditGetsTheFirstResult(t *testing.T) {
	store := startStore(t)
	path := formatProductPath(store.createProduct(2))
	client := store.AsRetailer.WithIdempotencyKey("retry")
	update := api.ProductUpdate{StockCount: new(int32(9)), ExpectedStockCount: new(int32(2))}
	client.Patch(path, update).RequireSuccess()

	assert.EqualValues(t, 9, apitest.Decode[api.Product](client.Patch(path, update)).StockCount)
}

func TestEditAndDeleteChangeNoOrder(t *testing.T) {
	store := startStore(t)
	productID := store.createProduct(2)
	order := store.orderProduct(productID, 1)

	store.patchProduct(productID, api.ProductUpdate{Name: new("Thai basil"), PriceMinor: new(int64(999))}).RequireSuccess()
	store.AsRetailer.Delete(formatProductPath(productID)).RequireSuccess()

	assert.Equal(t, order.Items, store.GetOrder(order.ID).Items)
}

func TestDeletedProductCannotBeEdited(t *testing.T) {
	store := startStore(t)
	productID := store.createProduct(2)
	store.AsRetailer.Delete(formatProductPath(productID)).RequireSuccess()

	store.patchProduct(productID, api.ProductUpdate{Name: new("Thai basil")}).RequireError(http.StatusNotFound, "not_found")
}

func TestAnotherStoreCannotChangeAProduct(t *testing.T) {
	store := startStore(t)
	otherStore := testStore{Store: store.server.CreateStore(fixture.Options{})}
	productID := store.createProduct(2)

	otherStore.patchProduct(productID, api.ProductUpdate{Name: new("Thai basil")}).RequireError(http.StatusNotFound, "not_found")
	otherStore.AsRetailer.Delete(formatProductPath(productID)).RequireError(http.StatusNotFound, "not_found")
	assert.Zero(t, otherStore.setAvailability(api.AvailabilityUnavailable, productID).SwitchedCount)
}

func TestPickerCannotListProducts(t *testing.T) {
	store := startStore(t)

	store.AsPicker.Get("/products").RequireError(http.StatusForbidden, "forbidden")
}
