package httpapi_test

import (
	"os"
	"path"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"go.yaml.in/yaml/v3"
)

// contract is the part of api/openapi.yaml that the table-driven tests enumerate.
type contract struct {
	Paths      map[string]map[string]yaml.Node
	Components struct {
		Schemas    map[string]schema
		Parameters map[string]parameter
	}
}

type operation struct {
	Parameters  []parameter
	RequestBody *struct {
		Required bool
		Content  map[string]struct{ Schema schema }
	} `yaml:"requestBody"`
}

type parameter struct {
	Reference string `yaml:"$ref"`
	Name      string
}

type schema struct {
	Reference  string   `yaml:"$ref"`
	AllOf      []schema `yaml:"allOf"`
	OneOf      []schema `yaml:"oneOf"`
	Type       string
	Enum       []string
	Properties map[string]schema
}

func readContract(t *testing.T) contract {
	t.Helper()
	data, err := os.ReadFile("../../api/openapi.yaml")
	require.NoError(t, err)
	var document contract
	require.NoError(t, yaml.Unmarshal(data, &document))
	return document
}

// listOperations returns the operations by route, such as "GET /circles/{id}".
func (c contract) listOperations(t *testing.T) map[string]operation {
	t.Helper()
	operations := map[string]operation{}
	for pattern, item := range c.Paths {
		for method, node := range item {
			if method != "parameters" {
				var decoded operation
				require.NoError(t, node.Decode(&decoded))
				operations[strings.ToUpper(method)+" "+pattern] = decoded
			}
		}
	}
	return operations
}

// listFrameTypes returns the values of the type field of the ServerFrame or ClientFrame schema.
func (c contract) listFrameTypes(schemaName string) []string {
	var frameTypes []string
	for _, variant := range c.Components.Schemas[schemaName].OneOf {
		frameTypes = append(frameTypes, variant.Properties["type"].Enum...)
	}
	return frameTypes
}

func (c contract) getParameterName(declared parameter) string {
	if declared.Reference != "" {
		return c.Components.Parameters[path.Base(declared.Reference)].Name
	}
	return declared.Name
}

// resolveSchema follows $ref, and the allOf that wraps a single $ref.
func (c contract) resolveSchema(declared schema) schema {
	switch {
	case declared.Reference != "":
		return c.resolveSchema(c.Components.Schemas[path.Base(declared.Reference)])
	case len(declared.AllOf) == 1:
		return c.resolveSchema(declared.AllOf[0])
	default:
		return declared
	}
}
