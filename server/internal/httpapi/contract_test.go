package httpapi_test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"pickbay/server/api"
	"pickbay/server/dev/fixture"
	"pickbay/server/internal/apitest"
)

// contractOperation is one operation of openapi.yaml.
type contractOperation struct {
	*openapi3.Operation
	method, path string
}

func listOperations(t *testing.T) []contractOperation {
	contract, err := api.LoadContract()
	require.NoError(t, err)
	var operations []contractOperation
	for _, path := range slices.Sorted(maps.Keys(contract.Paths.Map())) {
		byMethod := contract.Paths.Value(path).Operations()
		for _, method := range slices.Sorted(maps.Keys(byMethod)) {
			operations = append(operations, contractOperation{byMethod[method], method, path})
		}
	}
	return operations
}

func (o contractOperation) admitsRole(role string) bool {
	return slices.Contains(o.Extensions["x-roles"].([]any), any(role))
}

func (o contractOperation) getBodySchema() *openapi3.Schema {
	if o.RequestBody == nil || o.RequestBody.Value.Content["application/json"] == nil {
		return nil
	}
	return o.RequestBody.Value.Content["application/json"].Schema.Value
}

// sampleStore is a store with one row of each kind, whose IDs fill sample requests.
type sampleStore struct {
	*apitest.Store
	server   *apitest.Server
	order    api.Order
	importID uuid.UUID
}

func createSampleStore(server *apitest.Server) sampleStore {
	store := server.CreateStore(fixture.Options{})
	store.AdvanceOrder(store.PlaceOrder(api.FulfilmentPickup), api.OrderStatusCompleted)
	order := store.AdvanceOrder(store.PlaceOrder(api.FulfilmentDelivery), api.OrderStatusPreparing)
	return sampleStore{store, server, order, createSampleImport(store)}
}

func createSampleImport(store *apitest.Store) uuid.UUID {
	const form = "--boundary\r\nContent-Disposition: form-data; name=file\r\n\r\nName,SKU,Price,Stock\nTea,T1,2.50,8\r\n--boundary--"
	response := store.AsRetailer.SendBytes(http.MethodPost, "/products/imports", "multipart/form-data; boundary=boundary", []byte(form))
	return apitest.Decode[api.ImportPreview](response).ID
}

// sampleRequest satisfies its operation's schemas until a test changes it.
type sampleRequest struct {
	operation  contractOperation
	parameters map[string]string
	body       any
}

func (s sampleStore) newRequest(operation contractOperation, includeOptional bool) sampleRequest {
	request := sampleRequest{operation: operation, parameters: map[string]string{}}
	resource := strings.Split(operation.path, "/")[1]
	if strings.HasPrefix(operation.path, "/products/imports") {
		resource = "imports"
	}
	for _, reference := range operation.Parameters {
		if parameter := reference.Value; parameter.Required && parameter.In != "header" {
			name := parameter.Name
			if name == "id" {
				name = resource
			}
			request.parameters[parameter.Name] = fmt.Sprint(s.newValue(name, parameter.Schema.Value, false))
		}
	}
	if schema := operation.getBodySchema(); schema != nil {
		request.body = s.newValue("", schema, includeOptional)
	}
	return request
}

func (s sampleStore) getID(name string) uuid.UUID {
	return map[string]uuid.UUID{
		"marketplace": s.ID, "orders": s.order.ID, "orderId": s.order.ID, "itemId": s.order.Items[0].ID,
		"products": s.Products[0].ID, "productId": s.Products[0].ID, "productIds": s.Products[0].ID,
		"team": s.SecondPicker.MemberID, "memberId": s.Picker.MemberID, "imports": s.importID,
	}[name]
}

func (s sampleStore) newValue(name string, schema *openapi3.Schema, includeOptional bool) any {
	switch {
	case len(schema.AllOf) > 0:
		return s.newValue(name, schema.AllOf[0].Value, includeOptional)
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Type.Is("object"):
		object := map[string]any{}
		for _, property := range slices.Sorted(maps.Keys(schema.Properties)) {
			if includeOptional || slices.Contains(schema.Required, property) || uint64(len(object)) < schema.MinProps {
				object[property] = s.newValue(property, schema.Properties[property].Value, includeOptional)
			}
		}
		return object
	case schema.Type.Is("array"):
		return []any{s.newValue(name, schema.Items.Value, includeOptional)}
	case schema.Type.Is("boolean"):
		return false
	case schema.Type.Is("integer"):
		return 1
	case schema.Format == "uuid":
		return s.getID(name).String()
	case schema.Format == "date":
		return "2027-01-11"
	case schema.Format == "date-time":
		return "2027-01-12T10:00:00Z"
	default:
		return strings.Repeat("x", max(1, int(schema.MinLength)))
	}
}

// send sends a []byte body as it is, and any other as JSON. It does not wait for the end of a stream.
func (r sampleRequest) send(t *testing.T, client *apitest.Client) apitest.Response {
	path, query := r.operation.path, url.Values{}
	for name, value := range r.parameters {
		if placeholder := "{" + name + "}"; strings.Contains(path, placeholder) {
			path = strings.Replace(path, placeholder, url.PathEscape(value), 1)
		} else {
			query.Set(name, value)
		}
	}
	body, isRaw := r.body.([]byte)
	if !isRaw && r.body != nil {
		var err error
		body, err = json.Marshal(r.body)
		require.NoError(t, err)
	}
	request := client.NewRequest(r.operation.method, path+"?"+query.Encode(), body)
	request.Header.Set("Content-Type", "application/json")
	response, err := (&http.Client{Transport: &http.Transport{DisableKeepAlives: true}}).Do(request)
	require.NoError(t, err)
	defer response.Body.Close()

	var content bytes.Buffer
	if response.Header.Get("Content-Type") != "text/event-stream" {
		_, err = content.ReadFrom(response.Body)
		require.NoError(t, err)
	}
	return apitest.Response{Status: response.StatusCode, Header: response.Header, Body: content.Bytes()}
}
