import { keepPreviousData, queryOptions } from '@tanstack/react-query';

import { useApiQuery } from '@/hooks/api/useApiQuery';
import { useMembership } from '@/hooks/app/useMembership';
import { previewExamPaper } from '@/services/api/generated/sdk.gen';
import { EMPTY_DRAFT, type PaperDraft } from '@/store/paperDrafts';

/** The draft as the server renders it, with each question's problems. */
export const usePaperPreviewQuery = ({
  labelStyle,
  questions,
  imageUrls,
}: PaperDraft = EMPTY_DRAFT) => {
  const { orgId } = useMembership();
  const request = { path: { orgId }, body: { labelStyle, questions, imageUrls } };

  const options = queryOptions({
    queryKey: ['examPaperPreview', request],
    queryFn: async ({ signal }) => {
      const { data } = await previewExamPaper({ ...request, signal });
      return { ...data, questionIds: request.body.questions.map(question => question.id) };
    },
    staleTime: 'static',
    gcTime: 0,
    placeholderData: keepPreviousData,
    enabled: questions.length > 0,
  });
  const query = useApiQuery(options);

  /** By id, because the data may be of the draft before its last change. */
  const getQuestionPreview = (questionId: string) => {
    const index = query.data?.questionIds.indexOf(questionId) ?? -1;
    return {
      rendered: query.data?.paper.questions[index],
      problems: query.data?.problems[index] ?? [],
    };
  };

  return { query, getQuestionPreview };
};

export type QuestionPreview = ReturnType<
  ReturnType<typeof usePaperPreviewQuery>['getQuestionPreview']
>;
