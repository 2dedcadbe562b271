import type { QuoteCheck, QuoteCheckRequest } from '@companion/contracts/quote-check';
import type { ReportRequest } from '@companion/contracts/reports';
import type { ServerInfo } from '@companion/contracts/server-info';
import type { CallService } from './call-service';
import type { ChatService } from './chat-service';
import type { ImageService } from './image-service';
import type { NarrationService } from './narration-service';
import type { VisionService } from './vision-service';

export interface AiService extends ChatService, ImageService, CallService, NarrationService {
  vision: VisionService;
  checkQuote(request: QuoteCheckRequest, signal: AbortSignal): Promise<QuoteCheck>;
  getServerInfo(signal: AbortSignal): Promise<ServerInfo>;
  sendReport(report: ReportRequest, signal: AbortSignal): Promise<void>;
}
