package httpapi_test

import (
	"encoding/base64"
	"encoding/json"
	"net/http"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"pickbay/server/internal/apitest"
)

func forEachOperation(t *testing.T, check func(store sampleStore, operation contractOperation, client *apitest.Client)) {
	t.Parallel()
	store := createSampleStore(apitest.StartServer(t))
	for _, operation := range listOperations(t) {
		client := store.AsRetailer
		if operation.admitsRole("marketplace") {
			client = store.AsMarketplace
		}
		check(store, operation, client)
	}
}

func assertNamesField(t *testing.T, response apitest.Response, field, description string) {
	t.Helper()
	assert.Equal(t, http.StatusUnprocessableEntity, response.Status, description)
	assert.Contains(t, string(response.Body), `"field":"`+field+`"`, description)
}

// replaceEachLeaf calls visit once for each scalar in value, while that scalar is replacement.
func replaceEachLeaf(path string, value, replacement any, assign func(any), visit func(field string)) {
	switch typed := value.(type) {
	case map[string]any:
		for name, member := range typed {
			replaceEachLeaf(path+"."+name, member, replacement, func(changed any) { typed[name] = changed }, visit)
		}
	case []any:
		for index, element := range typed {
			replaceEachLeaf(path+"."+strconv.Itoa(index), element, replacement, func(changed any) { typed[index] = changed }, visit)
		}
	default:
		assign(replacement)
		visit(strings.TrimPrefix(path, "."))
		assign(value)
	}
}

func TestMalformedJSONNamesTheBody(t *testing.T) {
	forEachOperation(t, func(store sampleStore, operation contractOperation, client *apitest.Client) {
		if operation.getBodySchema() == nil {
			return
		}
		for _, body := range []string{"", "{", "[]", "null", "\x00", strings.Repeat("[", 20_000)} {
			request := store.newRequest(operation, false)
			request.body = []byte(body)
			assertNamesField(t, request.send(t, client), "body", operation.OperationID)
		}
	})
}

func TestJSONBodyOverOneMebibyteIsRefused(t *testing.T) {
	forEachOperation(t, func(store sampleStore, operation contractOperation, client *apitest.Client) {
		if operation.getBodySchema() != nil {
			request := store.newRequest(operation, false)
			request.body = []byte(strings.Repeat(" ", 1<<20) + "{}")
			assert.Equal(t, http.StatusRequestEntityTooLarge, request.send(t, client).Status, operation.OperationID)
		}
	})
}

func TestInvalidBodyValueNamesItsField(t *testing.T) {
	invalidValues := []any{"a\x00b", strings.Repeat("9", 6000), json.Number("99999999999999999999"), -1, 0.5, []int{}}
	forEachOperation(t, func(store sampleStore, operation contractOperation, client *apitest.Client) {
		if operation.getBodySchema() == nil {
			return
		}
		request := store.newRequest(operation, true)
		for index, value := range invalidValues {
			replaceEachLeaf("", request.body, value, nil, func(field string) {
				assertNamesField(t, request.send(t, client), field, operation.OperationID+" with value "+strconv.Itoa(index))
			})
		}
	})
}

func TestUnusualBodyValueIsNoServerError(t *testing.T) {
	unusualValues := []any{"", " ", "\u00a0", "'; --", "0000-01-01T00:00:00Z", "9999-12-31T23:59:59-23:00", json.Number("1e2"), 0, nil, true}
	forEachOperation(t, func(store sampleStore, operation contractOperation, client *apitest.Client) {
		if operation.getBodySchema() == nil {
			return
		}
		for _, request := range []sampleRequest{store.newRequest(operation, false), store.newRequest(operation, true)} {
			for _, value := range unusualValues {
				replaceEachLeaf("", request.body, value, nil, func(field string) {
					assert.Less(t, request.send(t, client).Status, http.StatusInternalServerError, "%s with %s = %q", operation.OperationID, field, value)
				})
			}
		}
	})
}

func forEachParameterValue(t *testing.T, values []string, check func(response apitest.Response, name, description string)) {
	forEachOperation(t, func(store sampleStore, operation contractOperation, client *apitest.Client) {
		for _, parameter := range operation.Parameters {
			for index, value := range values {
				if name := parameter.Value.Name; parameter.Value.In != "header" {
					request := store.newRequest(operation, false)
					request.parameters[name] = value
					check(request.send(t, client), name, operation.OperationID+" with "+name+" = value "+strconv.Itoa(index))
				}
			}
		}
	})
}

func TestInvalidParameterNamesItself(t *testing.T) {
	forEachParameterValue(t, []string{"a\x00b", "\xff", strings.Repeat("9", 600)}, func(response apitest.Response, name, description string) {
		assertNamesField(t, response, name, description)
	})
}

func TestUnusualParameterIsNoServerError(t *testing.T) {
	values := []string{"-1", "1.0", "0x10", "2027-02-30", "0000-01-01", "9999-12-31", "9223372036854775807", "%", "00000000-0000-0000-0000-000000000000"}
	for _, cursor := range []string{"null", "{}", "[]", "-1", `"\u0000"`, `{"t":"0000-01-01T00:00:00Z","n":-1}`} {
		values = append(values, base64.RawURLEncoding.EncodeToString([]byte(cursor)))
	}
	forEachParameterValue(t, values, func(response apitest.Response, _, description string) {
		assert.Less(t, response.Status, http.StatusInternalServerError, description)
	})
}

func TestNameOfUnicodeSpacesIsBlank(t *testing.T) {
	t.Parallel()
	store := createSampleStore(apitest.StartServer(t))
	order := store.NewOrder("pickup")
	order.CustomerFirstName = "\u00a0\u3000"

	store.AsMarketplace.Post(store.GetMarketplacePath("/orders"), order).RequireFieldError("customerFirstName", "required")
}
