package catalog_test

import (
	"bytes"
	"fmt"
	"mime/multipart"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pickbay/server/api"
	"pickbay/server/dev/fixture"
	"pickbay/server/internal/apitest"
)

const (
	milkRow     = "Milk|M1|190|5|on|Dairy"
	teaFile     = "Name,SKU,Price,Stock\nTea,T1,2.50,8\n"
	recountFile = "SKU,Stock\nM1,40\n"
)

// testStore is a store that sells one product, milkRow.
type testStore struct {
	*apitest.Store
	t      *testing.T
	server *apitest.Server
}

func startStore(t *testing.T) testStore {
	t.Parallel()
	return createStore(t, apitest.StartServer(t), fixture.Options{Products: []fixture.Product{
		{Name: "Milk", Sku: "M1", PriceMinor: 190, StockCount: 5, Category: "Dairy"},
	}})
}

func createStore(t *testing.T, server *apitest.Server, options fixture.Options) testStore {
	return testStore{Store: server.CreateStore(options), t: t, server: server}
}

func uploadFile(t *testing.T, client *apitest.Client, content string) apitest.Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", "products.csv")
	require.NoError(t, err)
	_, err = part.Write([]byte(content))
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return client.SendBytes(http.MethodPost, "/products/imports", form.FormDataContentType(), body.Bytes())
}

func getImportPath(preview api.ImportPreview, suffix string) string {
	return fmt.Sprintf("/products/imports/%s/%s", preview.ID, suffix)
}

func (s testStore) previewFile(content string) api.ImportPreview {
	return apitest.Decode[api.ImportPreview](uploadFile(s.t, s.AsRetailer, content))
}

func (s testStore) sendConfirmation(preview api.ImportPreview, request api.ImportConfirmation) apitest.Response {
	request.Version = preview.Version
	return s.AsRetailer.Post(getImportPath(preview, "confirmation"), request)
}

func (s testStore) confirmImport(preview api.ImportPreview, request api.ImportConfirmation) api.ImportResult {
	return apitest.Decode[api.ImportResult](s.sendConfirmation(preview, request))
}

func (s testStore) importFile(content string, request api.ImportConfirmation) api.ImportResult {
	return s.confirmImport(s.previewFile(content), request)
}

func (s testStore) listRows(preview api.ImportPreview, query string) api.ImportRowPage {
	return apitest.Decode[api.ImportRowPage](s.AsRetailer.Get(getImportPath(preview, "rows?outcome="+query)))
}

// listProducts returns "name|sku|price|stock|switch|category" for each product, by SKU.
func (s testStore) listProducts() []string {
	return apitest.QueryValue[[]string](s.server, `SELECT array_agg(concat_ws('|', name, sku, price_minor, stock_count,
		CASE WHEN enabled THEN 'on' ELSE 'off' END, category) ORDER BY sku) FROM products WHERE store_id = $1 AND deleted_at IS NULL`, s.ID)
}

func (s testStore) sellOneMilk() {
	s.PlaceOrder(api.FulfilmentPickup, api.NewOrderItem{ProductID: s.Products[0].ID, Qty: 1})
}

func generateFile(rowCount int) string {
	var file strings.Builder
	file.WriteString("Name,SKU,Price,Stock\n")
	for index := range rowCount {
		fmt.Fprintf(&file, "Product %d,P%d,1.00,1\n", index, index)
	}
	return file.String()
}

func TestAPreviewWritesNoProduct(t *testing.T) {
	store := startStore(t)
	preview := store.previewFile(teaFile + "Whole milk,m1,1.90,9\nRice,R1,free,1\n")
	assert.Equal(t, api.ImportCounts{Added: 1, Changed: 1, Recounted: 1, Skipped: 1}, preview.Counts)
	assert.Equal(t, []string{milkRow}, store.listProducts())
}

func TestConfirmationAddsAndChangesProductsAndLeavesOtherColumns(t *testing.T) {
	store := startStore(t)
	assert.Equal(t, api.ImportResult{Added: 1, Changed: 1}, store.importFile(teaFile+"Whole milk,m1,2.10,\n", api.ImportConfirmation{}))
	assert.Equal(t, []string{"Whole milk|M1|210|5|on|Dairy", "Tea|T1|250|8|on|"}, store.listProducts())
}

func TestConfirmationPublishesItsRevision(t *testing.T) {
	store := startStore(t)
	stream := store.AsRetailer.OpenStream()
	store.importFile(teaFile, api.ImportConfirmation{})
	event := stream.WaitFor(api.StreamEventTypeProductsChanged)
	assert.Equal(t, event.Revision, apitest.QueryValue[int64](store.server, "SELECT revision FROM products WHERE sku = 'T1'"))
}

func TestImportingTheSameFileTwiceChangesNothing(t *testing.T) {
	store := startStore(t)
	store.importFile(teaFile, api.ImportConfirmation{})
	assert.Equal(t, api.ImportResult{}, store.importFile(teaFile, api.ImportConfirmation{ReplaceStock: true}))
}

func TestDecimalCommasImportAsMinorUnits(t *testing.T) {
	store := startStore(t)
	store.importFile("Name;SKU;Price;Stock\nTea;A;1,99;1\nHam;B;1.234,56;1\n", api.ImportConfirmation{})
	assert.Equal(t, []string{"Tea|A|199|1|on|", "Ham|B|123456|1|on|", milkRow}, store.listProducts())
}

func TestAnAmbiguousOnlyPriceIsNamedAndCannotBeConfirmed(t *testing.T) {
	store := startStore(t)
	preview := store.previewFile("Name;SKU;Price;Stock\nHam;H1;1,800;1\n")
	assert.Equal(t, `price "1,800" in row 2 is ambiguous: its separator could mark decimals or thousands; set options.decimalSeparator`,
		preview.Ambiguity.Message)
	store.sendConfirmation(preview, api.ImportConfirmation{}).RequireError(http.StatusConflict, "import_ambiguous")
}

func TestTheChosenSeparatorSettlesAnAmbiguousPrice(t *testing.T) {
	store := startStore(t)
	preview := store.previewFile("Name;SKU;Price;Stock\nHam;H1;1,800;1\n")
	preview = apitest.Decode[api.ImportPreview](store.AsRetailer.Put(getImportPath(preview, "options"),
		api.ImportOptions{DecimalSeparator: new(api.DecimalSeparatorPoint)}))
	store.confirmImport(preview, api.ImportConfirmation{})
	assert.Contains(t, store.listProducts(), "Ham|H1|180000|1|on|")
}

func TestStockIsKeptByDefault(t *testing.T) {
	store := startStore(t)
	store.importFile(recountFile, api.ImportConfirmation{})
	assert.Equal(t, []string{milkRow}, store.listProducts())
}

func TestStockIsReplacedOnRequest(t *testing.T) {
	store := startStore(t)
	assert.Equal(t, api.ImportResult{Changed: 1, Recounted: 1}, store.importFile("SKU,Stock,Price\nM1,40,2\n", api.ImportConfirmation{ReplaceStock: true}))
	assert.Equal(t, []string{"Milk|M1|200|40|on|Dairy"}, store.listProducts())
}

func TestACountOfZeroSwitchesTheProductOffForGood(t *testing.T) {
	store := startStore(t)
	store.server.Exec("UPDATE products SET enabled = false, disabled_until = $1", apitest.StartTime.Add(time.Hour))
	store.importFile("SKU,Stock\nM1,0\n", api.ImportConfirmation{ReplaceStock: true})
	store.importFile(recountFile, api.ImportConfirmation{ReplaceStock: true})
	store.server.AdvanceClock(2 * time.Hour)
	assert.Equal(t, []string{"Milk|M1|190|40|off|Dairy"}, store.listProducts())
}

func TestACountThatChangedSinceThePreviewIsKeptAndReported(t *testing.T) {
	store := startStore(t)
	preview := store.previewFile(recountFile)
	store.sellOneMilk()

	assert.Equal(t, api.ImportResult{Conflicted: 1}, store.confirmImport(preview, api.ImportConfirmation{ReplaceStock: true}))
	assert.Equal(t, []string{"Milk|M1|190|4|on|Dairy"}, store.listProducts())
	assert.Equal(t, &api.ImportReason{Code: api.ImportReasonCodeStockChanged, Value: "4"}, store.listRows(preview, "conflicted").Items[0].Reason)
}

func TestAPriceImportLosesNoConcurrentSale(t *testing.T) {
	store := startStore(t)
	preview := store.previewFile(generateFile(3000) + "Milk,M1,2.10,\n")
	var group sync.WaitGroup
	group.Go(func() { store.confirmImport(preview, api.ImportConfirmation{}) })
	for range 5 {
		store.sellOneMilk()
	}
	group.Wait()
	assert.Equal(t, "Milk|M1|210|0|on|Dairy", store.listProducts()[0])
}

func TestAProductDeletedSinceThePreviewStaysDeleted(t *testing.T) {
	store := startStore(t)
	preview := store.previewFile("SKU,Stock,Price\nM1,40,2\n")
	store.server.Exec("UPDATE products SET deleted_at = now()")
	assert.Equal(t, api.ImportResult{Conflicted: 1}, store.confirmImport(preview, api.ImportConfirmation{ReplaceStock: true}))
	assert.Empty(t, store.listProducts())
}

func TestASkuAddedSinceThePreviewIsKept(t *testing.T) {
	store := startStore(t)
	preview := store.previewFile(teaFile)
	store.importFile("Name,SKU,Price,Stock\nToast,t1,1,1\n", api.ImportConfirmation{})
	assert.Equal(t, api.ImportResult{Conflicted: 1}, store.confirmImport(preview, api.ImportConfirmation{}))
	assert.Equal(t, []string{milkRow, "Toast|t1|100|1|on|"}, store.listProducts())
}

func TestNewProductsWithoutACountNeedAStartingCount(t *testing.T) {
	store := startStore(t)
	store.sendConfirmation(store.previewFile("Name,SKU,Price\nTea,T1,2\n"), api.ImportConfirmation{}).RequireFieldError("startingStockCount", "required")
}

func TestTheStartingCountAppliesOnlyToNewProductsWithoutOne(t *testing.T) {
	store := startStore(t)
	store.importFile(teaFile+"Rice,R1,1,\nMilk,M1,1.90,\n", api.ImportConfirmation{StartingStockCount: new(int32(20)), ReplaceStock: true})
	assert.Equal(t, []string{milkRow, "Rice|R1|100|20|on|", "Tea|T1|250|8|on|"}, store.listProducts())
}

func TestAnotherInstanceRepeatsTheFirstResult(t *testing.T) {
	store := startStore(t)
	preview := store.previewFile(teaFile)
	peerClient := store.server.StartPeer().NewClient(store.AsRetailer.Session.AccessToken)
	var group sync.WaitGroup
	for _, client := range []*apitest.Client{peerClient, store.AsRetailer, peerClient} {
		group.Go(func() {
			response := client.Post(getImportPath(preview, "confirmation"), api.ImportConfirmation{Version: preview.Version})
			assert.Equal(t, api.ImportResult{Added: 1}, apitest.Decode[api.ImportResult](response))
		})
	}
	group.Wait()
	assert.Len(t, store.listProducts(), 2)
}

func TestAReplacedPreviewCannotBeConfirmed(t *testing.T) {
	store := startStore(t)
	preview := store.previewFile(teaFile)
	store.AsRetailer.Put(getImportPath(preview, "options"), api.ImportOptions{}).RequireSuccess()
	store.sendConfirmation(preview, api.ImportConfirmation{}).RequireError(http.StatusConflict, "import_outdated")
}

func TestAFailedConfirmationWritesNothing(t *testing.T) {
	store := startStore(t)
	store.server.Exec("ALTER TABLE products ADD CHECK (sku <> 'P2499')")
	store.sendConfirmation(store.previewFile(generateFile(2500)), api.ImportConfirmation{}).RequireError(http.StatusInternalServerError, "internal")
	assert.Equal(t, []string{milkRow}, store.listProducts())
}

func TestProgressIsVisibleBeforeTheCommit(t *testing.T) {
	store := startStore(t)
	preview := store.previewFile(generateFile(4000))
	// An uncommitted product with the last SKU blocks the second of two statements.
	blocker, err := store.server.Owner.Begin(t.Context())
	require.NoError(t, err)
	_, err = blocker.Exec(t.Context(), "UPDATE products SET sku = 'P3999'")
	require.NoError(t, err)
	var group sync.WaitGroup
	group.Go(func() { store.confirmImport(preview, api.ImportConfirmation{}) })

	assert.Eventually(t, func() bool {
		return apitest.Decode[api.ImportProgress](store.AsRetailer.Get(getImportPath(preview, "progress"))).Percent == 50
	}, 30*time.Second, 10*time.Millisecond)
	require.NoError(t, blocker.Rollback(t.Context()))
	group.Wait()
}

func TestRowsArePagedInFileOrder(t *testing.T) {
	store := startStore(t)
	preview := store.previewFile(generateFile(101))
	firstPage := store.listRows(preview, "added")
	require.Len(t, firstPage.Items, 100)
	lastPage := store.listRows(preview, "added&cursor="+*firstPage.NextCursor)
	assert.Equal(t, 102, lastPage.Items[0].RowNumber)
	assert.Nil(t, lastPage.NextCursor)
}

func TestAColumnOutsideTheFileIsRefused(t *testing.T) {
	store := startStore(t)
	options := api.ImportOptions{Columns: []api.ImportColumnChoice{{Field: api.ImportFieldAisle, ColumnIndex: new(4)}}}
	store.AsRetailer.Put(getImportPath(store.previewFile(teaFile), "options"), options).RequireFieldError("columns.0", "invalid")
}

func TestAnImportPastTheProductLimitIsRefused(t *testing.T) {
	store := startStore(t)
	uploadFile(t, store.AsRetailer, generateFile(50_000)).RequireError(http.StatusUnprocessableEntity, "import_product_limit")
}

func TestAFileOverTheSizeLimitIsRefused(t *testing.T) {
	store := startStore(t)
	uploadFile(t, store.AsRetailer, strings.Repeat("x", 50<<20+1)).RequireError(http.StatusRequestEntityTooLarge, "import_too_large")
}

func TestAPreviewExpiresAfterADay(t *testing.T) {
	store := startStore(t)
	preview := store.previewFile(teaFile)
	store.server.AdvanceClock(24 * time.Hour)
	store.AsRetailer.RefreshToken()
	store.sendConfirmation(preview, api.ImportConfirmation{}).RequireError(http.StatusNotFound, "import_expired")
}

func TestAStoreKeepsItsFiveNewestUploads(t *testing.T) {
	store := startStore(t)
	oldest := store.previewFile(teaFile)
	for range 5 {
		store.previewFile(teaFile)
	}
	store.sendConfirmation(oldest, api.ImportConfirmation{}).RequireError(http.StatusNotFound, "import_expired")
	assert.Equal(t, 5, apitest.QueryValue[int](store.server, "SELECT count(*) FROM product_imports"))
}

func TestAnotherStoreCannotUseAnImport(t *testing.T) {
	store := startStore(t)
	preview := store.previewFile(teaFile)
	other := createStore(t, store.server, fixture.Options{IsEmpty: true})
	other.AsRetailer.Get(getImportPath(preview, "rows?outcome=added")).RequireError(http.StatusNotFound, "import_expired")
	other.sendConfirmation(preview, api.ImportConfirmation{}).RequireError(http.StatusNotFound, "import_expired")
}

func TestAPickerCanNeitherImportNorExport(t *testing.T) {
	store := startStore(t)
	assert.Equal(t, http.StatusForbidden, uploadFile(t, store.AsPicker, teaFile).Status)
	assert.Equal(t, http.StatusForbidden, store.AsPicker.Get("/products/export").Status)
}
