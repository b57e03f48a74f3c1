package config

import (
	"errors"
	"fmt"
	"net/mail"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/go-playground/validator/v10"
)

// requirements describes each validation tag that takes no parameter.
var requirements = map[string]string{
	"required":            "is required",
	"required_with":       "is required, because the SMTP credentials are set only in part",
	"http_url":            "must be an http or https URL",
	"hostname_rfc1123|ip": "must be a host name or IP address, without a port",
	"iso3166_1_alpha2":    "must be an upper-case ISO 3166 region such as US",
	"mailbox":             "must be an address such as Kinbell <alerts@example.com>",
}

// Load reads Database or Server from environment, whose entries have the form of os.Environ.
// Its error names every missing or invalid variable, and holds no secret.
func Load[Settings Database | Server](environment []string) (Settings, error) {
	variables := env.ToMap(environment)
	for name, value := range variables {
		// A secret that was read from a file often ends with a line break.
		variables[name] = strings.TrimSpace(value)
	}
	settings, parseErr := env.ParseAsWithOptions[Settings](env.Options{Environment: variables})

	validate := validator.New()
	validate.RegisterTagNameFunc(func(field reflect.StructField) string { return field.Tag.Get("env") })
	if err := validate.RegisterValidation("mailbox", isMailbox); err != nil {
		return settings, err
	}
	problems := describeParseErrors(reflect.TypeFor[Settings](), parseErr)
	fieldErrors, _ := errors.AsType[validator.ValidationErrors](validate.Struct(settings))
	for _, fieldError := range fieldErrors {
		problems = append(problems, fieldError.Field()+" "+describeRequirement(fieldError))
	}
	if len(problems) > 0 {
		return settings, fmt.Errorf("invalid configuration:\n  %s", strings.Join(problems, "\n  "))
	}
	return settings, nil
}

// describeParseErrors names variables, where the errors of package env name struct fields.
func describeParseErrors(settingsType reflect.Type, err error) []string {
	var problems []string
	aggregate, _ := errors.AsType[env.AggregateError](err)
	for _, err := range aggregate.Errors {
		problem := err.Error()
		if parseError, ok := errors.AsType[env.ParseError](err); ok {
			field, _ := settingsType.FieldByName(parseError.Name)
			problem = fmt.Sprintf("%s cannot be parsed: %v", field.Tag.Get("env"), parseError.Err)
		}
		problems = append(problems, problem)
	}
	return problems
}

func describeRequirement(fieldError validator.FieldError) string {
	switch tag, parameter := fieldError.Tag(), fieldError.Param(); {
	case tag == "min" && fieldError.Kind() == reflect.String:
		return "must have at least " + parameter + " characters"
	case tag == "min":
		return "must be at least " + parameter
	case tag == "max":
		return "must be at most " + parameter
	case tag == "oneof":
		return "must be one of: " + parameter
	default:
		return requirements[tag]
	}
}

func isMailbox(field validator.FieldLevel) bool {
	_, err := mail.ParseAddress(field.Field().String())
	return err == nil
}
