package catalog

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"pickbay/server/api"
)

var workbookHeader = []any{"Name", "SKU", "Price", "Barcode"}

func addSheet(t *testing.T, workbook *excelize.File, name string, rows ...[]any) *excelize.File {
	_, err := workbook.NewSheet(name)
	require.NoError(t, err)
	for index, row := range rows {
		require.NoError(t, workbook.SetSheetRow(name, fmt.Sprintf("A%d", index+1), &row))
	}
	return workbook
}

func newWorkbook(t *testing.T, rows ...[]any) *excelize.File {
	return addSheet(t, excelize.NewFile(), "Sheet1", rows...)
}

func setNumberFormat(t *testing.T, workbook *excelize.File, cell, numberFormat string) {
	style, err := workbook.NewStyle(&excelize.Style{CustomNumFmt: &numberFormat})
	require.NoError(t, err)
	require.NoError(t, workbook.SetCellStyle("Sheet1", cell, cell, style))
}

func encodeWorkbook(t *testing.T, workbook *excelize.File) string {
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return content.String()
}

func TestAWorkbookNumberIsNotRoundedByItsFormat(t *testing.T) {
	workbook := newWorkbook(t, workbookHeader, []any{"Tea", 7, 1.5, 4006381333931})
	setNumberFormat(t, workbook, "C2", "0")
	setNumberFormat(t, workbook, "D2", "0.00E+00")
	assert.Equal(t, []string{"Tea|7|150|||4006381333931"}, previewText(t, encodeWorkbook(t, workbook)).formatAdded())
}

func TestAWorkbookFloatIsReadAsItsDecimal(t *testing.T) {
	workbook := newWorkbook(t, workbookHeader, []any{"Tea", 7})
	require.NoError(t, workbook.SetCellDefault("Sheet1", "C2", "19.989999999999998"))
	require.NoError(t, workbook.SetCellDefault("Sheet1", "D2", "4.006381333931E12"))
	assert.Equal(t, []string{"Tea|7|1999|||4006381333931"}, previewText(t, encodeWorkbook(t, workbook)).formatAdded())
}

func TestAWorkbookCodeKeepsTheZerosOfItsFormat(t *testing.T) {
	workbook := newWorkbook(t, workbookHeader, []any{"Tea", 7, 2, 36000291452})
	setNumberFormat(t, workbook, "D2", "000000000000")
	assert.Equal(t, []string{"Tea|7|200|||036000291452"}, previewText(t, encodeWorkbook(t, workbook)).formatAdded())
}

func TestAPriceThatBecameADateIsSkipped(t *testing.T) {
	for _, numberFormat := range []string{"d-mmm", "dd. mmm", "mmm-yy", "dd.mm.yyyy", "m/d/yy"} {
		workbook := newWorkbook(t, workbookHeader, []any{"Tea", 7, 46143})
		setNumberFormat(t, workbook, "C2", numberFormat)
		assert.Equal(t, []string{"2 not_a_number price"}, previewText(t, encodeWorkbook(t, workbook)).formatSkipped(), numberFormat)
	}
}

func TestWorkbookRowNumbersCountTitlesAndEmptyRows(t *testing.T) {
	workbook := newWorkbook(t, []any{"Price list"}, nil, workbookHeader, nil, []any{"Tea", 7, "free"})
	assert.Equal(t, []string{"5 not_a_number price"}, previewText(t, encodeWorkbook(t, workbook)).formatSkipped())
}

func TestTheSheetWithProductsIsFound(t *testing.T) {
	workbook := addSheet(t, newWorkbook(t, []any{"Read me"}, []any{"Fill in the next sheet"}), "Items", workbookHeader, []any{"Tea", 7, 2})
	preview := previewText(t, encodeWorkbook(t, workbook))
	assert.Equal(t, "Items", preview.SheetName)
	assert.Equal(t, []string{"Sheet1", "Items"}, preview.SheetNames)
}

func TestAnotherSheetCanBeChosen(t *testing.T) {
	workbook := addSheet(t, newWorkbook(t, workbookHeader, []any{"Tea", 7, 2}), "Dairy", workbookHeader, []any{"Milk", 8, 1})
	assert.Equal(t, []string{"Milk|8|100|||"}, previewWithOptions(t, encodeWorkbook(t, workbook), api.ImportOptions{SheetName: "Dairy"}).formatAdded())
}
