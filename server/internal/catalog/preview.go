package catalog

import (
	"context"
	"fmt"
	"io"
	"mime/multipart"

	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
	"pickbay/server/internal/money"
	"pickbay/server/internal/store"
)

const (
	maxFileMebibytes = 50
	// maxImportsPerStore bounds the uploads that are kept. A new one evicts the oldest.
	maxImportsPerStore = 5
)

// CreateImport stores the first part of form with its preview. It writes no product.
func (s *Service) CreateImport(ctx context.Context, caller database.Caller, form *multipart.Reader) (api.ImportPreview, error) {
	file, err := readUpload(form)
	if err != nil {
		return api.ImportPreview{}, err
	}
	preview, rows, err := s.buildPreview(ctx, caller, file, api.ImportOptions{})
	if err != nil {
		return api.ImportPreview{}, err
	}
	preview.ID, preview.Version = database.NewID(), 1
	caller.Idempotency = nil // The key's hash does not cover an upload, and a repeated preview is harmless.
	return database.Write(ctx, s.Database, caller, func(tx *database.Tx) (api.ImportPreview, error) {
		queries := tx.AsCaller()
		if err := queries.DeleteOlderImports(ctx, db.DeleteOlderImportsParams{StoreID: caller.StoreID, KeptCount: maxImportsPerStore - 1}); err != nil {
			return preview, fmt.Errorf("delete older imports: %w", err)
		}
		err := queries.InsertImport(ctx, db.InsertImportParams{
			ID: preview.ID, StoreID: caller.StoreID, File: file, IsAmbiguous: preview.Ambiguity != nil, CreatedAt: tx.Now,
		})
		if err != nil {
			return preview, fmt.Errorf("insert import: %w", err)
		}
		return preview, saveRows(ctx, tx, preview.ID, rows)
	})
}

// SetOptions replaces an import's preview with one that follows options.
func (s *Service) SetOptions(ctx context.Context, caller database.Caller, importID uuid.UUID, options api.ImportOptions) (api.ImportPreview, error) {
	file, err := s.Database.As(caller).GetImportFile(ctx, db.GetImportFileParams{StoreID: caller.StoreID, ID: importID})
	if err != nil {
		return api.ImportPreview{}, wrapImportError(err, importID)
	}
	if file == nil {
		return api.ImportPreview{}, apperror.NewConflict("import_confirmed", "import %s is already confirmed", importID)
	}
	preview, rows, err := s.buildPreview(ctx, caller, file, options)
	if err != nil {
		return api.ImportPreview{}, err
	}
	preview.ID = importID
	return database.Write(ctx, s.Database, caller, func(tx *database.Tx) (api.ImportPreview, error) {
		preview.Version, err = tx.AsCaller().IncrementImportVersion(ctx, db.IncrementImportVersionParams{
			StoreID: caller.StoreID, ID: importID, IsAmbiguous: preview.Ambiguity != nil,
		})
		if err != nil {
			return preview, wrapImportError(err, importID)
		}
		if err := tx.AsCaller().DeleteImportPages(ctx, db.DeleteImportPagesParams{StoreID: caller.StoreID, ImportID: importID}); err != nil {
			return preview, fmt.Errorf("delete pages of import %s: %w", importID, err)
		}
		return preview, saveRows(ctx, tx, importID, rows)
	})
}

func readUpload(form *multipart.Reader) ([]byte, error) {
	part, err := form.NextPart()
	if err != nil || part.FormName() != "file" {
		return nil, apperror.NewInvalidField("file", "required", "the first part of the form must be named file")
	}
	file, err := io.ReadAll(io.LimitReader(part, maxFileMebibytes<<20+1))
	if err != nil {
		return nil, apperror.NewInvalidField("file", "invalid", "file could not be read to its end")
	}
	if len(file) > maxFileMebibytes<<20 {
		tooLarge := apperror.New(apperror.KindTooLarge, "import_too_large", "file is limited to %d MiB", maxFileMebibytes)
		tooLarge.Params = api.MessageParams{"limit": maxFileMebibytes}
		return nil, tooLarge
	}
	return file, nil
}

func (s *Service) buildPreview(ctx context.Context, caller database.Caller, file []byte, options api.ImportOptions) (api.ImportPreview, rowsByOutcome, error) {
	if err := s.previewSemaphore.Acquire(ctx, 1); err != nil {
		return api.ImportPreview{}, nil, err
	}
	defer s.previewSemaphore.Release(1)

	queries := s.Database.As(caller)
	storeRow, err := store.LoadStore(ctx, queries, caller.StoreID)
	if err != nil {
		return api.ImportPreview{}, nil, err
	}
	products, err := loadSnapshot(ctx, queries, caller.StoreID)
	if err != nil {
		return api.ImportPreview{}, nil, err
	}
	return previewFile(file, options, storeRow.Currency, products)
}

// previewFile returns a preview that has no ID or version yet, and its rows.
func previewFile(file []byte, options api.ImportOptions, currencyCode string, products *snapshot) (api.ImportPreview, rowsByOutcome, error) {
	content, err := readTable(file, options.SheetName)
	if err != nil {
		return api.ImportPreview{}, nil, err
	}
	columns := describeColumns(content)
	if err := validateChoices(options.Columns, len(columns)); err != nil {
		return api.ImportPreview{}, nil, err
	}
	interpreted := interpretTable(content, options, currencyCode)
	for field, index := range interpreted.columns.fieldColumns {
		columns[index].Field = &field
	}
	rows, counts := planImport(interpreted, products)
	return api.ImportPreview{
		Source:     interpreted.source,
		Currency:   money.GetCurrency(currencyCode),
		SheetName:  content.sheetName,
		SheetNames: append([]string{}, content.sheetNames...),
		Options:    options,
		Columns:    columns,
		Ambiguity:  interpreted.ambiguity,
		Counts:     counts,
	}, rows, products.checkCapacity(counts.Added)
}

func wrapImportError(err error, importID uuid.UUID) error {
	if database.IsNoRows(err) {
		return apperror.New(apperror.KindNotFound, "import_expired", "import %s does not exist or has expired", importID)
	}
	return fmt.Errorf("access import %s: %w", importID, err)
}
