// Package openapi holds the types, Gin interface and schemas generated from openapi.yaml.
package openapi

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml
