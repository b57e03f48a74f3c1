package httpapi

import "context"

func (h *handlers) RegisterDevice(ctx context.Context, request RegisterDeviceRequestObject) (RegisterDeviceResponseObject, error) {
	return RegisterDevice204Response{}, h.Devices.Register(ctx, getPrincipal(ctx), *request.Body)
}

func (h *handlers) SendTestAlert(ctx context.Context, _ SendTestAlertRequestObject) (SendTestAlertResponseObject, error) {
	return SendTestAlert204Response{}, h.Devices.SendTestAlert(ctx, getUserID(ctx))
}
