package httpapi

import (
	"encoding/json"
	"flag"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"pickbay/server/api"
)

func TestCodecEncodesAnOrderAsTheStandardLibraryDoes(t *testing.T) {
	require.NoError(t, flag.Set("rapid.seed", "7"))
	rapid.Check(t, func(t *rapid.T) {
		order := api.Order{
			ID:                uuid.Max,
			CustomerFirstName: rapid.String().Draw(t, "name") + "<script>\u2028\"",
			PlacedAt:          time.UnixMilli(rapid.Int64Range(0, 1<<42).Draw(t, "placedAt")).UTC(),
			TotalMinor:        rapid.Ptr(rapid.Int64(), true).Draw(t, "totalMinor"),
			Items:             []api.OrderItem{{Note: rapid.Ptr(rapid.String(), true).Draw(t, "note")}},
		}
		expected, err := json.Marshal(order)
		require.NoError(t, err)

		actual, err := jsonCodec{}.Marshal(order)

		require.NoError(t, err)
		require.JSONEq(t, string(expected), string(actual))
	})
}

// types.Date embeds time.Time, whose MarshalText would give a timestamp, and its MarshalJSON calls the codec again.
func TestCodecEncodesADateWithoutATime(t *testing.T) {
	date := types.Date{Time: time.Date(2027, time.January, 11, 0, 0, 0, 0, time.UTC)}

	actual, err := jsonCodec{}.Marshal(date)

	require.NoError(t, err)
	require.Equal(t, `"2027-01-11"`, string(actual))
}
