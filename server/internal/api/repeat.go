package api

import (
	"bytes"
	"encoding/json"
	"reflect"
	"slices"
)

// RepeatKind says on which days a task occurs.
type RepeatKind string

// The kinds of RepeatRule.
const (
	RepeatKindNone     RepeatKind = "none"
	RepeatKindDaily    RepeatKind = "daily"
	RepeatKindWeekdays RepeatKind = "weekdays"
)

// RepeatRule is the Go type of the Repeat schema: "none", "daily" or an array of weekdays.
type RepeatRule struct {
	Kind RepeatKind
	// Weekdays is sorted and unique, from 0 (Sunday) to 6. It is set only for RepeatKindWeekdays.
	Weekdays []int
}

// MarshalJSON writes the weekday array for RepeatKindWeekdays and the kind otherwise.
func (r RepeatRule) MarshalJSON() ([]byte, error) {
	if r.Kind == RepeatKindWeekdays {
		return json.Marshal(r.Weekdays)
	}
	return json.Marshal(r.Kind)
}

// UnmarshalJSON returns a json.UnmarshalTypeError for an invalid rule, so the decoder names the field.
func (r *RepeatRule) UnmarshalJSON(data []byte) error {
	var kind RepeatKind
	if json.Unmarshal(data, &kind) == nil && (kind == RepeatKindNone || kind == RepeatKindDaily) {
		*r = RepeatRule{Kind: kind}
		return nil
	}
	var weekdays []int
	// A null element would be decoded as 0, which is Sunday.
	hasNull := bytes.Contains(data, []byte("null"))
	if !hasNull && json.Unmarshal(data, &weekdays) == nil && len(weekdays) > 0 && slices.Min(weekdays) >= 0 && slices.Max(weekdays) <= 6 {
		slices.Sort(weekdays)
		*r = RepeatRule{Kind: RepeatKindWeekdays, Weekdays: slices.Compact(weekdays)}
		return nil
	}
	return &json.UnmarshalTypeError{Value: `a value other than "none", "daily" or weekdays from 0 to 6`, Type: reflect.TypeFor[RepeatRule]()}
}
