package httpapi

import "context"

func (h *handlers) ListOccurrences(ctx context.Context, request ListOccurrencesRequestObject) (ListOccurrencesResponseObject, error) {
	day, err := h.Planner.GetDay(ctx, getUserID(ctx), request.ID, request.Params.Date)
	return ListOccurrences200JSONResponse(day), err
}

func (h *handlers) CreateTask(ctx context.Context, request CreateTaskRequestObject) (CreateTaskResponseObject, error) {
	task, err := h.Planner.CreateTask(ctx, getUserID(ctx), request.ID, *request.Body)
	return CreateTask201JSONResponse(task), err
}

func (h *handlers) GetTask(ctx context.Context, request GetTaskRequestObject) (GetTaskResponseObject, error) {
	task, err := h.Planner.GetTask(ctx, getUserID(ctx), request.ID)
	return GetTask200JSONResponse(task), err
}

func (h *handlers) UpdateTask(ctx context.Context, request UpdateTaskRequestObject) (UpdateTaskResponseObject, error) {
	task, err := h.Planner.UpdateTask(ctx, getUserID(ctx), request.ID, *request.Body)
	return UpdateTask200JSONResponse(task), err
}

func (h *handlers) DeleteTask(ctx context.Context, request DeleteTaskRequestObject) (DeleteTaskResponseObject, error) {
	return DeleteTask204Response{}, h.Planner.DeleteTask(ctx, getUserID(ctx), request.ID)
}
