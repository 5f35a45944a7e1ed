package product

import (
	"context"
	"errors"
	"fmt"
	"mime/multipart"
	"time"

	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
	"pickbay/server/internal/database"
	"pickbay/server/internal/db"
	"pickbay/server/internal/objectstore"
	"pickbay/server/internal/photo"
)

const (
	// unusedPhotoRetention lets the marketplace's pages and offline devices catch up before a photo disappears.
	unusedPhotoRetention = 24 * time.Hour
	photoCleanupInterval = 10 * time.Minute
)

// SetPhoto makes the first part of form the product's photo.
func (s *Service) SetPhoto(ctx context.Context, caller database.Caller, productID uuid.UUID, form *multipart.Reader) (api.Product, error) {
	if _, err := s.GetProduct(ctx, caller, productID); err != nil {
		return api.Product{}, err
	}
	upload, err := form.NextPart()
	if err != nil || upload.FormName() != "photo" {
		return api.Product{}, apperror.NewInvalidField("photo", "required", "the first part of the form must be named photo")
	}
	renditions, err := s.photoConverter.ConvertUpload(ctx, upload)
	if err != nil {
		return api.Product{}, err
	}
	photoID, err := s.storeRenditions(ctx, renditions)
	if err != nil {
		return api.Product{}, err
	}
	return s.editProduct(ctx, caller, productID, func(tx *database.Tx, product *db.Product) error {
		if err := detachPhoto(ctx, tx, product); err != nil {
			return err
		}
		product.PhotoID = &photoID
		return tx.AsSystem().DeleteUnusedPhoto(ctx, photoID)
	})
}

// RemovePhoto leaves the product without a photo.
func (s *Service) RemovePhoto(ctx context.Context, caller database.Caller, productID uuid.UUID) (api.Product, error) {
	return s.editProduct(ctx, caller, productID, func(tx *database.Tx, product *db.Product) error {
		return detachPhoto(ctx, tx, product)
	})
}

// GetPhoto returns the JPEG of a photo in the given size, or in full size if size is nil.
func (s *Service) GetPhoto(ctx context.Context, photoID uuid.UUID, size *api.PhotoSize) ([]byte, error) {
	if size == nil {
		size = new(api.PhotoSizeFull)
	}
	content, err := s.Objects.GetObject(ctx, formatObjectKey(photoID, *size))
	if errors.Is(err, objectstore.ErrNotFound) {
		return nil, apperror.NewNotFound("photo", photoID)
	}
	if err != nil {
		return nil, fmt.Errorf("read photo %s: %w", photoID, err)
	}
	return content, nil
}

// storeRenditions records the photo as unused first, so that an upload that fails later leaves no object behind.
func (s *Service) storeRenditions(ctx context.Context, renditions photo.Renditions) (uuid.UUID, error) {
	photoID := uuid.New() // Random, not time-ordered, because the ID alone gives access.
	if err := markPhotoUnused(ctx, s.Database.AsSystem(), photoID, s.Clock.Now()); err != nil {
		return uuid.Nil, err
	}
	for size, content := range renditions {
		if err := s.Objects.PutObject(ctx, formatObjectKey(photoID, size), "image/jpeg", content); err != nil {
			return uuid.Nil, fmt.Errorf("store photo %s: %w", photoID, err)
		}
	}
	return photoID, nil
}

// deleteUnusedPhotos deletes the objects of photos that no product or order shows.
func (s *Service) deleteUnusedPhotos(ctx context.Context) error {
	queries := s.Database.AsSystem()
	rows, err := queries.ListDueUnusedPhotos(ctx, s.Clock.Now())
	if err != nil {
		return fmt.Errorf("list unused photos: %w", err)
	}
	for _, row := range rows {
		if !row.IsOnOrder {
			if err := s.deleteRenditions(ctx, row.ID); err != nil {
				return err
			}
		}
		if err := queries.DeleteUnusedPhoto(ctx, row.ID); err != nil {
			return fmt.Errorf("delete record of unused photo %s: %w", row.ID, err)
		}
	}
	return nil
}

func (s *Service) deleteRenditions(ctx context.Context, photoID uuid.UUID) error {
	for size := range photo.MaxSideBySize {
		if err := s.Objects.DeleteObject(ctx, formatObjectKey(photoID, size)); err != nil {
			return fmt.Errorf("delete photo %s: %w", photoID, err)
		}
	}
	return nil
}

func detachPhoto(ctx context.Context, tx *database.Tx, product *db.Product) error {
	if product.PhotoID == nil {
		return nil
	}
	photoID := *product.PhotoID
	product.PhotoID = nil
	return markPhotoUnused(ctx, tx.AsSystem(), photoID, tx.Now)
}

func markPhotoUnused(ctx context.Context, queries *db.Queries, photoID uuid.UUID, now time.Time) error {
	err := queries.InsertUnusedPhoto(ctx, db.InsertUnusedPhotoParams{ID: photoID, DeleteAfter: now.Add(unusedPhotoRetention)})
	if err != nil {
		return fmt.Errorf("record unused photo %s: %w", photoID, err)
	}
	return nil
}

func formatObjectKey(photoID uuid.UUID, size api.PhotoSize) string {
	return fmt.Sprintf("photos/%s/%s.jpg", photoID, size)
}
