package httpapi_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/api"
)

const hugeNumber = json.Number("1e400")

// malformedValues holds, by OpenAPI type, values that no field of that type accepts. The empty type
// is that of a oneOf.
var malformedValues = map[string][]any{
	"string":  {7, true, []any{}, apptest.JSON{}, "a\x00b", strings.Repeat("a", 5000)},
	"integer": {"7", true, []any{}, 1.5, hugeNumber, int64(1) << 40, -int64(1) << 40},
	"boolean": {"true", 1, []any{}},
	"array":   {"a", 7, apptest.JSON{}, []any{7}, []any{"a\x00b"}},
	"object":  {"a", 7, []any{}},
	"":        {7, true, apptest.JSON{}, "a\x00b", []any{}, []any{hugeNumber}, []any{-1}, []any{nil}},
}

// secretFields take any string, so a wrong one gets an authentication error and no field error.
var secretFields = map[string]bool{
	"POST /auth/login password": true, "DELETE /me password": true, "POST /me/password currentPassword": true,
	"POST /auth/refresh refreshToken": true, "POST /auth/logout refreshToken": true,
}

var malformedParameters = []string{"a", "\x00", "\xff", "-1", "0000-00-00", "2027-02-30", "99999-01-01", strings.Repeat("A", 5000)}

var pathParameterPattern = regexp.MustCompile(`\{(\w+)\}`)

// sendAuthorized sends a request with the token that route needs.
func (s *scenario) sendAuthorized(route, path string, body any) apptest.Response {
	s.t.Helper()
	method, _ := splitRoute(route)
	if routeRows[route].allowed == audienceGateway {
		return s.server.Request(method, path, body, http.Header{"Authorization": {"Bearer " + apptest.GatewayToken}})
	}
	return s.sendAsCaller(method, path, body)
}

// runForOperations runs check as an admin for each operation that isSelected.
func runForOperations(t *testing.T, isSelected func(operation) bool, check func(s *scenario, route, path string, declared operation)) {
	server := apptest.StartServer(t)
	for route, declared := range readContract(t).listOperations(t) {
		if isSelected(declared) {
			t.Run(route, func(t *testing.T) {
				s := createScenario(t, server, audienceAdmins, callerAdmin, routeRows[route].prepare)
				_, path := s.resolveRoute(route)
				check(s, route, path, declared)
			})
		}
	}
}

func hasBody(declared operation) bool { return declared.RequestBody != nil }

// listMalformedFields returns, by JSON path, the patches of a body that each break one field.
func listMalformedFields(document contract, object schema) map[string][]apptest.JSON {
	patches := map[string][]apptest.JSON{}
	for name, declared := range document.resolveSchema(object).Properties {
		field := document.resolveSchema(declared)
		if field.Type == "" && field.OneOf == nil {
			continue // The payload of a watch record has no schema.
		}
		for _, value := range malformedValues[field.Type] {
			patches[name] = append(patches[name], apptest.JSON{name: value})
		}
		for nestedPath, nestedPatches := range listMalformedFields(document, field) {
			for _, nested := range nestedPatches {
				patches[name+"."+nestedPath] = append(patches[name+"."+nestedPath], apptest.JSON{name: nested})
			}
		}
	}
	return patches
}

func applyPatch(body, patch apptest.JSON) apptest.JSON {
	patched := maps.Clone(body)
	maps.Copy(patched, patch)
	return patched
}

func TestMalformedField_IsNamedInError(t *testing.T) {
	document := readContract(t)
	runForOperations(t, hasBody, func(s *scenario, route, path string, declared operation) {
		validBody := routeRows[route].createBody(s)
		for field, patches := range listMalformedFields(document, declared.RequestBody.Content["application/json"].Schema) {
			for _, patch := range patches {
				response := s.sendAuthorized(route, path, applyPatch(validBody, patch))

				description := fmt.Sprintf("%.100s got %d %s", apptest.EncodeJSON(s.t, patch), response.Status, response.Body)
				if _, isString := patch[field].(string); isString && secretFields[route+" "+field] {
					assert.Less(s.t, response.Status, http.StatusInternalServerError, description)
				} else {
					assert.Equal(s.t, http.StatusBadRequest, response.Status, description)
					// An item of an array may be named with its index.
					assert.Regexp(s.t, `"fields":\{"`+regexp.QuoteMeta(field)+`["\[]`, string(response.Body), description)
				}
			}
		}
	})
}

func TestMalformedBody_IsRefused(t *testing.T) {
	runForOperations(t, hasBody, func(s *scenario, route, path string, declared operation) {
		bodies := []string{`[]`, `7`, `"a"`, `{"a":`, "\x00", strings.Repeat("[", 20_000)}
		if declared.RequestBody.Required {
			bodies = append(bodies, ``, `null`)
		}
		for _, body := range bodies {
			assert.Equal(s.t, http.StatusBadRequest, s.sendAuthorized(route, path, []byte(body)).Status, "body %.20q", body)
		}
	})
}

func TestOversizedBody_IsRefused(t *testing.T) {
	runForOperations(t, hasBody, func(s *scenario, route, path string, _ operation) {
		maxBytes := 64 << 10
		if routeRows[route].allowed == audienceGateway {
			maxBytes = 8 << 20
		}
		body := applyPatch(routeRows[route].createBody(s), apptest.JSON{"padding": strings.Repeat("a", maxBytes)})

		s.sendAuthorized(route, path, body).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge)
	})
}

func TestMalformedQueryParameter_IsNamedInError(t *testing.T) {
	document := readContract(t)
	hasParameters := func(declared operation) bool { return len(declared.Parameters) > 0 }
	runForOperations(t, hasParameters, func(s *scenario, route, path string, declared operation) {
		for _, queryParameter := range declared.Parameters {
			name := document.getParameterName(queryParameter)
			for _, value := range malformedParameters {
				s.t.Logf("%s=%.20q", name, value)
				s.sendAuthorized(route, path+"?"+url.Values{name: {value}}.Encode(), nil).RequireInvalidField(name)
			}
		}
	})
}

func TestPathParameter_MalformedIsNamedAndUnknownIsNotFound(t *testing.T) {
	s := createScenario(t, apptest.StartServer(t), audienceAdmins, callerAdmin, nil)
	for route, row := range routeRows {
		method, pattern := splitRoute(route)
		for _, match := range pathParameterPattern.FindAllStringSubmatch(pattern, -1) {
			t.Run(route+"/"+match[1], func(t *testing.T) {
				s.reportTo(t)
				var body any
				if row.createBody != nil {
					body = row.createBody(s)
				}
				sendWithValue := func(value string) apptest.Response {
					path := strings.Replace(pattern, match[0], url.PathEscape(value), 1)
					return s.sendAsCaller(method, pathParameterPattern.ReplaceAllString(path, s.ID.String()), body)
				}

				for _, value := range malformedParameters {
					sendWithValue(value).RequireInvalidField(match[1])
				}
				sendWithValue(uuid.NewString()).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
			})
		}
	}
}

func TestMalformedRecordField_IsNamedInError(t *testing.T) {
	s := createScenario(t, apptest.StartServer(t), audienceAdmins, callerAdmin, nil)
	s.sendMessage(s.Admin)
	now := s.server.Clock.Now()
	payloads := map[string]apptest.JSON{
		"location":  {"lat": testLat, "lng": testLng, "accuracyM": 8, "source": "gps", "takenAt": now},
		"vitals":    {"batteryPct": 80, "charging": false, "wifi": false, "cell": true, "bars": 3, "at": now},
		"msg":       {"text": "Hello", "at": now},
		"delivered": {"messageId": s.messageID, "at": now},
		"ack":       {"messageId": s.messageID, "at": now},
		"taskDone":  {"taskId": s.createTask().ID, "date": "2027-01-10", "at": now},
	}
	for recordType, payload := range payloads {
		t.Run(recordType, func(t *testing.T) {
			s.reportTo(t)
			for field := range payload {
				for _, value := range []any{[]any{}, hugeNumber, "\x00"} {
					t.Logf("%s=%q", field, value)
					s.PostRecord(recordType, applyPatch(payload, apptest.JSON{field: value})).RequireInvalidField(field)
				}
			}
			s.PostRecord(recordType, payload).RequireSuccess()
		})
	}
}
