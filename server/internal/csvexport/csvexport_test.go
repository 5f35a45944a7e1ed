package csvexport_test

import (
	"flag"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"pickbay/server/internal/csvexport"
)

func TestEscapeTextPrefixesFormulas(t *testing.T) {
	for text, expected := range map[string]string{
		"=1+1":      "'=1+1",
		"+1":        "'+1",
		"-1":        "'-1",
		"@SUM(A1)":  "'@SUM(A1)",
		"＝1+1":      "'＝1+1",
		"  =1+1":    "'  =1+1",
		"\tMilk":    "'\tMilk",
		"\r=1+1":    "'\r=1+1",
		"'=1+1":     "''=1+1",
		"Milk;=1+1": "Milk;'=1+1",
	} {
		assert.Equal(t, expected, csvexport.EscapeText(text))
	}
}

func TestOrdinaryTextIsUnchangedInBothDirections(t *testing.T) {
	for _, text := range []string{"", "Milk", "'Nduja", "2-pack", "a@example.com", "Salt; pepper"} {
		assert.Equal(t, text, csvexport.EscapeText(text))
		assert.Equal(t, text, csvexport.UnescapeText(text))
	}
}

func TestUnescapeTextInvertsEscapeText(t *testing.T) {
	require.NoError(t, flag.Set("rapid.seed", "7"))
	rapid.Check(t, func(t *rapid.T) {
		text := rapid.StringOf(rapid.RuneFrom([]rune("='+-@＝;\" \t\r\na"))).Draw(t, "text")
		assert.Equal(t, text, csvexport.UnescapeText(csvexport.EscapeText(text)))
	})
}

func TestWriterEscapesEverythingButDecimalNumbers(t *testing.T) {
	var output strings.Builder
	writer, err := csvexport.NewWriter(&output, "Name", "Amount", "Count")
	require.NoError(t, err)

	require.NoError(t, writer.WriteRow(csvexport.Text("=A1,B1"), csvexport.Number("-5.00"), csvexport.Number("-1+1")))
	require.NoError(t, writer.Flush())

	assert.Equal(t, "\uFEFFName,Amount,Count\n\"'=A1,B1\",-5.00,'-1+1\n", output.String())
}
