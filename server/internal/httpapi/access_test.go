package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"pickbay/server/dev/fixture"
	"pickbay/server/internal/apitest"
)

func listOperationIDs(t *testing.T, role string) []string {
	var ids []string
	for _, operation := range listOperations(t) {
		if operation.admitsRole(role) {
			ids = append(ids, strings.ToLower(operation.OperationID[:1])+operation.OperationID[1:])
		}
	}
	return ids
}

func TestOnlyTheseOperationsAreAnonymous(t *testing.T) {
	assert.ElementsMatch(t, []string{
		"getHealth", "getReadiness", "login", "logout", "refreshSession", "requestPasswordReset",
		"inspectAccountLink", "redeemAccountLink", "getPhoto",
	}, listOperationIDs(t, "anonymous"))
}

func TestOnlyTheseOperationsAdmitPickers(t *testing.T) {
	assert.ElementsMatch(t, []string{
		"getAccount", "updateAccount", "changePassword", "getPushBacklog", "listTickets", "createTicket",
		"listOrders", "getOrder", "streamEvents", "transitionOrder", "updateOrderItem",
	}, listOperationIDs(t, "picker"))
}

func TestMarketplacePathsAdmitTheMarketplaceAlone(t *testing.T) {
	for _, operation := range listOperations(t) {
		isMarketplacePath := strings.HasPrefix(operation.path, "/marketplace/")
		assert.Equal(t, isMarketplacePath, operation.admitsRole("marketplace"), operation.OperationID)
		assert.False(t, isMarketplacePath && operation.admitsRole("retailer"), operation.OperationID)
	}
}

func TestEveryOperationRefusesTheCallersThatItDoesNotAdmit(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	store, suspendedStore := createSampleStore(server), server.CreateStore(fixture.Options{})
	server.Exec("UPDATE accounts SET status = 'suspended' WHERE store_id = $1", suspendedStore.ID)
	callers := []struct {
		name, role     string
		client         *apitest.Client
		expectedStatus int
	}{
		{"anonymous", "", server.NewClient(""), http.StatusUnauthorized},
		{"suspended retailer", "", suspendedStore.AsRetailer, http.StatusUnauthorized},
		{"suspended picker", "", suspendedStore.AsPicker, http.StatusUnauthorized},
		{"refresh token", "", server.NewClient(store.AsRetailer.Session.RefreshToken), http.StatusUnauthorized},
		{"picker", "picker", store.AsPicker, http.StatusForbidden},
		{"retailer", "retailer", store.AsRetailer, http.StatusForbidden},
		{"marketplace", "marketplace", store.AsMarketplace, http.StatusForbidden},
	}

	for _, operation := range listOperations(t) {
		for _, caller := range callers {
			response := store.newRequest(operation, false).send(t, caller.client)

			description := operation.OperationID + " as " + caller.name
			if operation.admitsRole("anonymous") || operation.admitsRole(caller.role) {
				assert.Less(t, response.Status, http.StatusInternalServerError, description)
				assert.NotContains(t, string(response.Body), "may not call this operation", description)
			} else {
				assert.Equal(t, caller.expectedStatus, response.Status, description)
			}
		}
	}
}

func TestNoOperationLetsARetailerReachAnotherStore(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	store, otherRetailer := createSampleStore(server), server.CreateStore(fixture.Options{}).AsRetailer
	const stateSQL = `SELECT concat((SELECT stores FROM stores WHERE id = $1),
		(SELECT array_agg(orders ORDER BY id) FROM orders WHERE store_id = $1),
		(SELECT array_agg(products ORDER BY id) FROM products WHERE store_id = $1),
		(SELECT array_agg(team_members ORDER BY id) FROM team_members WHERE store_id = $1))`
	stateBefore := apitest.QueryValue[string](server, stateSQL, store.ID)

	for _, operation := range listOperations(t) {
		if !operation.admitsRole("retailer") {
			continue
		}
		response := store.newRequest(operation, false).send(t, otherRetailer)

		assert.NotContains(t, string(response.Body), store.ID.String(), operation.OperationID)
		if strings.Contains(operation.path, "{id}") {
			assert.Contains(t, []int{http.StatusNotFound, http.StatusUnprocessableEntity}, response.Status, operation.OperationID)
		} else if response.Status == http.StatusOK {
			assert.NotContains(t, string(response.Body), store.order.ID.String(), operation.OperationID)
			assert.NotContains(t, string(response.Body), store.Products[1].ID.String(), operation.OperationID)
		}
	}

	assert.Equal(t, stateBefore, apitest.QueryValue[string](server, stateSQL, store.ID))
}
