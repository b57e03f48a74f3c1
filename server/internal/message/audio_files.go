package message

import (
	"context"
	"fmt"
	"os"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/internal/access"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/message/messagedb"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/wearer"
)

// uploadTimeout is far longer than a request, so the cleanup job never removes an upload in progress.
const uploadTimeout = time.Hour

// OpenAudioFile returns the clip of a message to a member with the message right. The caller closes it.
func (s *Service) OpenAudioFile(ctx context.Context, userID, messageID uuid.UUID) (*os.File, error) {
	row, err := getMessage(ctx, s.DB, messageID)
	if err != nil {
		return nil, err
	}
	if _, err := access.Require(ctx, s.DB, userID, row.Message.WearerID, access.Message); err != nil {
		return nil, err
	}
	if row.Message.AudioFileName == nil {
		return nil, apperror.NewNotFound()
	}
	return s.audioFiles.OpenFile(*row.Message.AudioFileName)
}

// HandleCircleDeletion removes the audio files of a wearer after tx commits. Call it before the
// wearer's row is deleted.
func (s *Service) HandleCircleDeletion(ctx context.Context, tx *postgres.Tx, locked wearer.Wearer) error {
	fileNames, err := messagedb.New(tx).ScheduleAudioDeletionOfWearer(ctx, messagedb.ScheduleAudioDeletionOfWearerParams{WearerID: locked.ID, DeleteAt: s.Clock.Now()})
	if err != nil {
		return fmt.Errorf("schedule audio deletion: %w", err)
	}
	tx.AfterCommit(func() { s.tryDeleteAudioFiles(ctx, fileNames...) })
	return nil
}

// writeAudioFile writes a file that is deleted again unless keepAudioFile commits.
func (s *Service) writeAudioFile(ctx context.Context, fileName string, data []byte) error {
	err := messagedb.New(s.DB).ScheduleAudioFileDeletion(ctx, messagedb.ScheduleAudioFileDeletionParams{FileName: fileName, DeleteAt: s.Clock.Now().Add(uploadTimeout)})
	if err != nil {
		return fmt.Errorf("register audio upload: %w", err)
	}
	return s.audioFiles.WriteFile(fileName, data)
}

// keepAudioFile cancels the deletion of an upload if the watch may send audio.
func keepAudioFile(ctx context.Context, tx *postgres.Tx, locked wearer.Wearer, fileName string) error {
	if !locked.CanSendAudio {
		return apperror.New(api.ErrorCodeAudioDisabled, "the sendAudio right of the watch is off")
	}
	_, err := messagedb.New(tx).TakeUnreferencedAudioFiles(ctx, []string{fileName})
	return err
}

// tryDeleteAudioFiles only logs a failure, because the cleanup job repeats the deletion.
func (s *Service) tryDeleteAudioFiles(ctx context.Context, fileNames ...string) {
	if err := s.deleteAudioFiles(ctx, fileNames); err != nil {
		s.Logger.Warn("delete audio files", "file_count", len(fileNames), "error", err)
	}
}

func (s *Service) deleteDueAudioFiles(ctx context.Context, batchSize int) (int64, error) {
	fileNames, err := messagedb.New(s.DB).ListDueAudioFiles(ctx, messagedb.ListDueAudioFilesParams{Now: s.Clock.Now(), BatchSize: batchSize})
	if err != nil {
		return 0, fmt.Errorf("list unreferenced audio files: %w", err)
	}
	return int64(len(fileNames)), s.deleteAudioFiles(ctx, fileNames)
}

// deleteAudioFiles removes those of fileNames that are registered as unreferenced.
func (s *Service) deleteAudioFiles(ctx context.Context, fileNames []string) error {
	return s.DB.Transact(ctx, func(tx *postgres.Tx) error {
		unreferencedNames, err := messagedb.New(tx).TakeUnreferencedAudioFiles(ctx, fileNames)
		if err != nil {
			return fmt.Errorf("take unreferenced audio files: %w", err)
		}
		for _, fileName := range unreferencedNames {
			if err := s.audioFiles.RemoveFile(fileName); err != nil {
				return err
			}
		}
		return nil
	})
}
