package httpapi

import (
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"pickbay/server/api"
)

const operationKey = "operation"

// operation is one route of the contract, with the callers that its x-roles admits.
type operation struct {
	route *routers.Route
	roles map[string]bool
}

// operationIndex maps a method and a Gin path pattern to its operation.
type operationIndex map[string]*operation

func indexOperations() (operationIndex, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, err
	}
	index := operationIndex{}
	toGinPattern := strings.NewReplacer("{", ":", "}", "")
	for path, pathItem := range contract.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			roleNames, _ := definition.Extensions["x-roles"].([]any)
			if len(roleNames) == 0 {
				return nil, fmt.Errorf("operation %s has no x-roles", definition.OperationID)
			}
			roles := map[string]bool{}
			for _, name := range roleNames {
				roles[fmt.Sprint(name)] = true
			}
			index[method+" "+toGinPattern.Replace(path)] = &operation{
				route: &routers.Route{Spec: contract, Path: path, PathItem: pathItem, Method: method, Operation: definition},
				roles: roles,
			}
		}
	}
	return index, nil
}

func (index operationIndex) resolveOperation(c *gin.Context) {
	c.Set(operationKey, index[c.Request.Method+" "+c.FullPath()])
}

func getOperation(c *gin.Context) *operation {
	return c.MustGet(operationKey).(*operation)
}
