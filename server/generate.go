// Package server holds the code generation directives of the module.
package server

//go:generate go tool -modfile=tools/oapi-codegen/go.mod oapi-codegen -config api/oapi-codegen.yaml api/openapi.yaml
//go:generate go tool -modfile=tools/sqlc/go.mod sqlc generate
