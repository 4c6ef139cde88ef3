import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

import { useEditorPhotos } from "@/components/editor/use-editor-photos";
import type { ImageFile } from "@/device/photos";
import {
  EMPTY_REPORT_FORM,
  type ReportFormValues,
  type ValidReportForm,
} from "@/domain/report-form";

const mockPhotos = {
  pick: jest.fn(),
  recoverInterruptedPick: jest.fn(),
  resize: jest.fn(async (image: ImageFile) => image),
};
const mockShowError = jest.fn();

jest.mock("@/hooks/use-device", () => ({ useDevice: () => ({ photos: mockPhotos }) }));
jest.mock("@/hooks/use-toast", () => ({ useToast: () => ({ showError: mockShowError }) }));
jest.mock("@/hooks/use-current-member", () => ({
  useCurrentMember: () => ({ user: { id: "amira", role: "inspector" } }),
}));
jest.mock("@/hooks/use-report-actions", () => ({
  useReportActions: () => ({
    storePhoto: async ({ uri, ...size }: ImageFile) => ({ path: uri, ...size }),
  }),
}));

function buildImage(uri: string): ImageFile {
  return { uri, width: 4, height: 3 };
}

function renderEditorPhotos(draftValues: Partial<ReportFormValues>) {
  const queryClient = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
  const defaultValues = { ...EMPTY_REPORT_FORM, ...draftValues };
  return renderHook(
    () =>
      useEditorPhotos(useForm<ReportFormValues, unknown, ValidReportForm>({ defaultValues }), []),
    {
      wrapper: ({ children }: { children: ReactNode }) => (
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      ),
    },
  ).result;
}

beforeEach(() => jest.clearAllMocks());

test("recovers the photo that was taken while Android killed the app", async () => {
  mockPhotos.recoverInterruptedPick.mockResolvedValue([buildImage("camera.jpg")]);

  const result = renderEditorPhotos({ isPickingPhoto: true });

  await waitFor(() => expect(result.current.photos).toMatchObject([{ localPath: "camera.jpg" }]));
});

test("leaves an interrupted pick of another screen alone", async () => {
  renderEditorPhotos({ isPickingPhoto: false });
  await act(async () => {});

  expect(mockPhotos.recoverInterruptedPick).not.toHaveBeenCalled();
});

test("keeps the other photos when one cannot be read", async () => {
  const images = [buildImage("corrupt.jpg"), buildImage("intact.jpg")];
  mockPhotos.pick.mockResolvedValue({ status: "picked", images });
  mockPhotos.resize.mockRejectedValueOnce(new Error("Cannot decode corrupt.jpg"));
  const result = renderEditorPhotos({});

  await act(() => result.current.addPhotos("gallery"));

  await waitFor(() => expect(result.current.photos).toMatchObject([{ localPath: "intact.jpg" }]));
  expect(mockShowError).toHaveBeenCalledWith("photo_not_stored");
});

test("keeps a photo that arrives while another is being cropped", async () => {
  const size = { width: 4, height: 3 };
  mockPhotos.pick.mockResolvedValue({ status: "picked", images: [buildImage("second.jpg")] });
  const result = renderEditorPhotos({ addedPhotos: [{ path: "first.jpg", ...size }] });
  const startedCrop = result.current.photos[0]?.crop;
  await act(() => result.current.addPhotos("gallery"));

  act(() => startedCrop?.replace({ path: "cropped.jpg", ...size }));

  const paths = result.current.photos.map((photo) => photo.localPath);
  expect(paths).toEqual(["cropped.jpg", "second.jpg"]);
});
